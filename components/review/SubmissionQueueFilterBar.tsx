import { useState } from "react";

import { ChoiceChip } from "@/components/review/ChoiceChip";
import { ChipBar } from "@/components/ui/ChipBar";
import { FilterChip } from "@/components/ui/FilterChip";
import { useProjects } from "@/hooks/queries/projects";
import { useSubmissionCounts } from "@/hooks/queries/review";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatCount } from "@/hooks/use-format-count";
import { useStrings } from "@/hooks/use-strings";
import type { SubmissionQueueFilters } from "@/types/review";
import { getPendingCount } from "@/utils/review";

const REVIEW_STATUSES = ["pending", "returned", "approved"] as const;
const SUBMISSION_TYPES = ["field_update", "survey_response"] as const;

interface FilterBarProps {
  filters: SubmissionQueueFilters;
  onChange: (filters: SubmissionQueueFilters) => void;
}

function ProjectChip({ filters, onChange }: FilterBarProps) {
  const { common, reviewQueue } = useStrings();
  const [searchText, setSearchText] = useState("");
  const projects = useProjects({ q: useDebouncedValue(searchText) }).data ?? [];

  function selectProject(projectId: string | null) {
    const project = projects.find(({ id }) => id === projectId);
    onChange({ ...filters, project: project && { id: project.id, name: project.name } });
  }

  return (
    <ChoiceChip<string | null>
      title={reviewQueue.project}
      label={filters.project?.name ?? reviewQueue.project}
      isSelected={filters.project !== undefined}
      options={[
        { value: null, label: common.all },
        ...projects.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={filters.project?.id ?? null}
      onSearch={setSearchText}
      onSelect={selectProject}
    />
  );
}

export function SubmissionQueueFilterBar({ filters, onChange }: FilterBarProps) {
  const { common, reviewQueue, statuses } = useStrings();
  const { appendCount } = useFormatCount();
  const counts = useSubmissionCounts().data;
  const { reviewStatus = "pending", isFlagged = false } = filters;

  const formatLabel = (label: string, chipFilter: SubmissionQueueFilters) =>
    appendCount(label, getPendingCount(counts, { ...filters, ...chipFilter }));

  return (
    <ChipBar>
      <ChoiceChip
        isSelected
        title={common.status}
        label={statuses[reviewStatus]}
        options={REVIEW_STATUSES.map((status) => ({ value: status, label: statuses[status] }))}
        value={reviewStatus}
        onSelect={(status) => onChange({ ...filters, reviewStatus: status })}
      />
      <FilterChip
        icon="flag-outline"
        label={formatLabel(reviewQueue.flagged, { isFlagged: true })}
        isSelected={isFlagged}
        onPress={() => onChange({ ...filters, isFlagged: !isFlagged })}
      />
      {SUBMISSION_TYPES.map((type) => (
        <FilterChip
          key={type}
          label={formatLabel(reviewQueue.types[type], { type })}
          isSelected={type === filters.type}
          onPress={() => onChange({ ...filters, type: type === filters.type ? undefined : type })}
        />
      ))}
      <ProjectChip filters={filters} onChange={onChange} />
    </ChipBar>
  );
}
