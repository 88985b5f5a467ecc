import type { PropsWithChildren } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useStrings } from "@/hooks/use-strings";

export interface ConfirmSheetProps extends SheetProps, PropsWithChildren {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open after a failure. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  /** The failure of the last attempt, such as a mutation's `error`. */
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isSubmitting = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { common } = useStrings();
  return (
    <Sheet {...sheetProps}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {children}
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? common.cancel}
          onPress={sheetProps.onClose}
        />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          isLoading={isSubmitting}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
