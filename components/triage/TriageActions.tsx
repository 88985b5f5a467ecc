import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AssignSheet } from "@/components/triage/AssignSheet";
import { FixedSheet } from "@/components/triage/FixedSheet";
import { HideSheet } from "@/components/triage/HideSheet";
import { RejectSheet } from "@/components/triage/RejectSheet";
import { StatusSheet } from "@/components/triage/StatusSheet";
import { TransferSheet } from "@/components/triage/TransferSheet";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { IconButton } from "@/components/ui/IconButton";
import { MenuRow } from "@/components/ui/MenuRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SPACING } from "@/constants/theme";
import type { Report } from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";
import { isAssignedStatus } from "@/utils/review";

type SheetName =
  "menu" | "acknowledge" | "assign" | "start" | "fix" | "reject" | "transfer" | "hide";

/** The footer of an open report: its next step, and the other decisions in a menu. */
export function TriageActions({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { triage } = useStrings();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { id, status } = report;
  const isAssigned = isAssignedStatus(status);

  const getSheetState = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function openMerge() {
    setOpenSheet(null);
    navigation.navigate("MergeReports", { reportId: id });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        <ButtonRow>
          {status === "submitted" && (
            <Button
              isCompact
              variant="secondary"
              label={triage.acknowledge}
              onPress={() => setOpenSheet("acknowledge")}
            />
          )}
          {!isAssigned && (
            <Button
              isCompact={status === "submitted"}
              label={triage.assign}
              onPress={() => setOpenSheet("assign")}
            />
          )}
          {status === "assigned" && (
            <Button icon="play" label={triage.startWork} onPress={() => setOpenSheet("start")} />
          )}
          {status === "in_progress" && (
            <Button icon="check" label={triage.markFixed} onPress={() => setOpenSheet("fix")} />
          )}
        </ButtonRow>
      </View>
      <IconButton
        icon="dots-horizontal"
        label={triage.moreActions}
        onPress={() => setOpenSheet("menu")}
      />

      <Sheet {...getSheetState("menu")} title={triage.moreActions}>
        <RowGroup>
          {isAssigned && (
            <MenuRow
              icon="account-plus"
              tone="violet"
              title={triage.assignAgain}
              onPress={() => setOpenSheet("assign")}
            />
          )}
          <MenuRow
            icon="source-merge"
            tone="teal"
            title={triage.mergeTitle}
            subtitle={triage.mergeHint}
            onPress={openMerge}
          />
          <MenuRow
            icon="swap-horizontal"
            tone="blue"
            title={triage.transferTitle}
            subtitle={triage.transferHint}
            onPress={() => setOpenSheet("transfer")}
          />
          {!report.isHidden && (
            <MenuRow
              icon="eye-off"
              tone="grey"
              title={triage.hideTitle}
              subtitle={triage.hideHint}
              onPress={() => setOpenSheet("hide")}
            />
          )}
          <MenuRow
            icon="cancel"
            tone="red"
            title={triage.rejectTitle}
            subtitle={triage.rejectHint}
            onPress={() => setOpenSheet("reject")}
          />
        </RowGroup>
      </Sheet>
      <StatusSheet {...getSheetState("acknowledge")} reportId={id} status="acknowledged" />
      <StatusSheet {...getSheetState("start")} reportId={id} status="in_progress" />
      <FixedSheet {...getSheetState("fix")} reportId={id} />
      <RejectSheet {...getSheetState("reject")} reportIds={[id]} />
      <TransferSheet {...getSheetState("transfer")} reportId={id} />
      <HideSheet {...getSheetState("hide")} reportId={id} />
      {openSheet === "assign" && <AssignSheet {...getSheetState("assign")} report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  buttons: { flex: 1 },
});
