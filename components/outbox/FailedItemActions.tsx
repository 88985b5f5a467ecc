import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { showErrorToast, showToast } from "@/components/ui/Toast";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import type { OutboxItem } from "@/services/outbox/item";

import { presentOutboxItem } from "./outbox-presenters";

interface FailedItemActionsProps {
  item: OutboxItem;
  onDiscarded?: () => void;
}

/** Retry, Edit and Discard for a failed item. */
export function FailedItemActions({ item, onDiscarded }: FailedItemActionsProps) {
  const strings = useStrings();
  const { common } = strings;
  const navigation = useNavigation();
  const { outbox, drafts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const edit = useMutation({
    mutationFn: () => outbox.prepareEdit(item.id),
    onSuccess(result) {
      if (result === "arrived") showToast("success", strings.outbox.alreadyArrived);
      else navigation.dispatch(presentOutboxItem(item, strings).editAction);
    },
    onError: showErrorToast,
  });

  const discard = useMutation({
    async mutationFn() {
      await drafts.discardEdits([item.id]);
      await outbox.discard(item.id);
    },
    onSuccess: onDiscarded,
    onError: showErrorToast,
  });

  return (
    <>
      <View style={styles.row}>
        <Button
          isCompact
          icon="refresh"
          label={common.retry}
          isDisabled={edit.isPending}
          style={styles.button}
          onPress={() => void outbox.retry(item.id)}
        />
        <View style={styles.secondaryActions}>
          <Button
            isCompact
            variant="secondary"
            label={common.edit}
            isLoading={edit.isPending}
            style={styles.button}
            onPress={() => edit.mutate()}
          />
          <IconButton
            icon="trash-can-outline"
            label={common.discard}
            isDisabled={edit.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </View>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={strings.outbox.discardTitle}
        message={strings.outbox.discardMessage}
        confirmLabel={common.discard}
        cancelLabel={strings.outbox.keep}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          discard.mutate();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  // Grouped, so that Discard never wraps onto a line of its own.
  secondaryActions: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
  },
  button: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
});
