import type { StateViewProps } from "@/components/ui/StateView";
import { ENTITY_ICONS } from "@/constants/history";
import { useStrings } from "@/hooks/use-strings";

/** The empty state of every list of bills. */
export function useNoBillsState(): StateViewProps {
  const { bills } = useStrings();
  return {
    icon: ENTITY_ICONS.payment_record,
    title: bills.emptyTitle,
    message: bills.emptyMessage,
  };
}
