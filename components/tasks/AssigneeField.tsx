import { useState } from "react";

import { RecordField, type RecordInputProps } from "@/components/tasks/RecordField";
import { useStaff } from "@/hooks/queries/staff";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useStrings } from "@/hooks/use-strings";

export function AssigneeField(props: RecordInputProps) {
  const { taskForm } = useStrings();
  const [searchText, setSearchText] = useState("");
  const query = useStaff(useDebouncedValue(searchText));
  const options = query.data?.map(({ id, name, role, isContractor }) => ({
    value: id,
    label: name,
    description: taskForm.staffRoles[isContractor ? "contractor" : role],
  }));
  return (
    <RecordField
      label={taskForm.assignee}
      query={query}
      options={options}
      onSearch={setSearchText}
      {...props}
    />
  );
}
