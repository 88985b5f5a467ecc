import { Chip } from "@/components/ui/Chip";
import { STATUS_TONES, type Status } from "@/constants/statuses";
import { useStrings } from "@/hooks/use-strings";

export function StatusChip({ status }: { status: Status }) {
  const { statuses } = useStrings();
  const hasCheckMark = status === "approved" || status === "done";
  return (
    <Chip
      label={statuses[status]}
      tone={STATUS_TONES[status]}
      icon={hasCheckMark ? "check" : undefined}
    />
  );
}
