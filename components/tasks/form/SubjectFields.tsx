import { useState } from "react";

import { RecordField, type RecordInputProps } from "@/components/tasks/RecordField";
import { ASSET_ICONS } from "@/constants/assets";
import { useAgencyAssets } from "@/hooks/queries/assets";
import { useProject, useProjects } from "@/hooks/queries/projects";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useStrings } from "@/hooks/use-strings";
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

export function AssetField(props: RecordInputProps) {
  const { taskForm } = useStrings();
  const [searchText, setSearchText] = useState("");
  const query = useAgencyAssets(useDebouncedValue(searchText.trim()));
  const options = query.data?.map((asset) => ({
    ...toOption(asset),
    description: joinMetadata(asset.siteName, asset.qrCode),
    icon: ASSET_ICONS[asset.type],
  }));
  return (
    <RecordField
      label={taskForm.subjects.asset}
      query={query}
      options={options}
      onSearch={setSearchText}
      {...props}
    />
  );
}
