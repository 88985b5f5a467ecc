import { useState } from "react";

import { RecordField, type RecordInputProps } from "@/components/tasks/RecordField";
import { useAssetSearch } from "@/hooks/queries/assets";
import { useProject, useProjects } from "@/hooks/queries/projects";
import { useAssignableReports } from "@/hooks/queries/tasks";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import { joinMetadata } from "@/utils/text";

function toOption({ id, name }: { id: string; name: string }) {
  return { value: id, label: name };
}

export function ProjectField(props: RecordInputProps) {
  const { taskForm } = useStrings();
  const [searchText, setSearchText] = useState("");
  const query = useProjects({ q: useDebouncedValue(searchText.trim()) || undefined });
  const options = query.data?.map(toOption);
  return (
    <RecordField
      label={taskForm.project}
      query={query}
      options={options}
      onSearch={setSearchText}
      {...props}
    />
  );
}

interface ProjectPartFieldsProps {
  projectId: string;
  site: RecordInputProps;
  workPackage: RecordInputProps;
}

export function ProjectPartFields({ projectId, site, workPackage }: ProjectPartFieldsProps) {
  const { taskForm } = useStrings();
  const query = useProject(projectId);
  return (
    <>
      <RecordField
        label={taskForm.site}
        query={query}
        options={query.data?.sites.map(toOption)}
        {...site}
      />
      <RecordField
        label={taskForm.package}
        noneLabel={taskForm.noPackage}
        query={query}
        options={query.data?.packages.map(toOption)}
        {...workPackage}
      />
    </>
  );
}

export function ReportField(props: RecordInputProps) {
  const { categories, statuses, taskForm } = useStrings();
  const { formatAge } = useFormatter();
  const query = useAssignableReports();
  const options = query.data?.map(({ id, category, description, status, createdAt }) => ({
    value: id,
    label: description || categories[category],
    description: joinMetadata(categories[category], statuses[status], formatAge(createdAt)),
  }));
  return (
    <RecordField label={taskForm.subjects.report} query={query} options={options} {...props} />
  );
}

export function AssetField(props: RecordInputProps) {
  const { taskForm } = useStrings();
  const agencyId = useCurrentUser()?.agencyId;
  const [searchText, setSearchText] = useState("");
  const searchedText = useDebouncedValue(searchText.trim());
  const query = useAssetSearch(searchedText);
  const options = query.data
    ?.filter((asset) => asset.agencyId === agencyId)
    .map((asset) => ({
      ...toOption(asset),
      description: joinMetadata(asset.siteName, asset.qrCode),
    }));
  return (
    <RecordField
      label={taskForm.subjects.asset}
      query={query}
      options={options}
      prompt={searchedText === "" ? taskForm.assetPrompt : undefined}
      onSearch={setSearchText}
      {...props}
    />
  );
}
