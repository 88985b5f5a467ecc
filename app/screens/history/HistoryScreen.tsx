import { useState } from "react";

import { DateRangeChip } from "@/components/history/DateRangeChip";
import { HistoryRow } from "@/components/history/HistoryRow";
import { ChipBar } from "@/components/ui/ChipBar";
import { DropdownChip } from "@/components/ui/DropdownChip";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { ENTITY_ICONS } from "@/constants/history";
import { useHistory } from "@/hooks/queries/history";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { DateRange, EntityType } from "@/types/history";
import type { ScreenProps } from "@/types/navigation";

const ENTITY_TYPES = Object.keys(ENTITY_ICONS) as EntityType[];

export function HistoryScreen({ route: { params: scope } }: ScreenProps<"History">) {
  const { history } = useStrings();
  const { formatFullDate } = useFormatter();
  const [entityType, setEntityType] = useState<EntityType | null>(null);
  const [dateRange, setDateRange] = useState<DateRange>({});
  const query = useHistory({ entityType: entityType ?? undefined, ...scope, ...dateRange });
  const isFiltered = Boolean(entityType ?? dateRange.fromDate ?? dateRange.toDate);

  function clearFilters() {
    setEntityType(null);
    setDateRange({});
  }

  return (
    <Screen title={history.title}>
      <PagedList
        query={query}
        items={query.data}
        getKey={(entry) => String(entry.id)}
        getSection={(entry) => ({ title: formatFullDate(entry.at) })}
        renderItem={(entry) => <HistoryRow entry={entry} />}
        header={
          <ChipBar>
            {!scope?.entityType && (
              <DropdownChip
                label={history.recordType}
                options={ENTITY_TYPES.map((value) => ({
                  value,
                  label: history.entityTypes[value],
                  icon: ENTITY_ICONS[value],
                }))}
                value={entityType}
                onChange={setEntityType}
              />
            )}
            <DateRangeChip value={dateRange} onChange={setDateRange} />
          </ChipBar>
        }
        empty={{ icon: "history", title: history.emptyTitle, message: history.emptyMessage }}
        skeleton={<RowsSkeleton leadingSize={36} />}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
    </Screen>
  );
}
