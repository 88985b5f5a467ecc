import { useState } from "react";

import { BillRow } from "@/components/bills/BillRow";
import { NewBillButton } from "@/components/bills/NewBillButton";
import { useNoBillsState } from "@/components/bills/use-no-bills-state";
import { ChipBar } from "@/components/ui/ChipBar";
import { FilterChip } from "@/components/ui/FilterChip";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useBills } from "@/hooks/queries/bills";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { BillStatus } from "@/types/billing";

const STATUS_FILTERS = [undefined, "draft", "verified", "paid"] as const;

export function PaymentsScreen() {
  const { bills, common, statuses } = useStrings();
  const { canWriteBills } = useStaffAccess();
  const [status, setStatus] = useState<BillStatus>();
  const query = useBills({ status });
  const noBillsState = useNoBillsState();
  return (
    <Screen title={bills.payments}>
      <PagedList
        query={query}
        items={query.data}
        getKey={(bill) => bill.id}
        renderItem={(bill) => <BillRow bill={bill} />}
        header={
          <ChipBar>
            {STATUS_FILTERS.map((filter) => (
              <FilterChip
                key={filter ?? "all"}
                label={filter ? statuses[filter] : common.all}
                isSelected={filter === status}
                onPress={() => setStatus(filter)}
              />
            ))}
          </ChipBar>
        }
        empty={noBillsState}
        skeleton={<RowsSkeleton leadingSize={0} />}
        onClearFilters={status && (() => setStatus(undefined))}
        hasFloatingButton={canWriteBills}
      />
      <NewBillButton />
    </Screen>
  );
}
