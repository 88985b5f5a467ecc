import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { useSheetAction } from "@/components/triage/use-sheet-action";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { MenuRow } from "@/components/ui/MenuRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { useFlagReport } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";
import type { FlagReason } from "@/types/review";

const FLAG_OPTIONS: { reason: FlagReason; icon: IconName }[] = [
  { reason: "private_information", icon: "account-eye" },
  { reason: "offensive", icon: "alert-octagon" },
  { reason: "spam", icon: "bullhorn" },
  { reason: "other", icon: "dots-horizontal" },
];

export function FlagButton({ reportId }: { reportId: string }) {
  const { sharing, common } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const { submit, sheetProps } = useSheetAction(useFlagReport(reportId), {
    isOpen,
    onClose: () => setIsOpen(false),
  });
  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="flag-outline"
        label={sharing.flag}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={sheetProps.onClose} title={sharing.flagTitle}>
        <Text color="textMuted">{sharing.flagMessage}</Text>
        <RowGroup>
          {FLAG_OPTIONS.map(({ reason, icon }) => (
            <MenuRow
              key={reason}
              icon={icon}
              title={sharing.flagReasons[reason]}
              onPress={() => void submit(reason, sharing.flagSent)}
            />
          ))}
        </RowGroup>
        {sheetProps.isSubmitting && <ActivityIndicator aria-label={common.loading} />}
        <ErrorNotice error={sheetProps.error} />
      </Sheet>
    </>
  );
}
