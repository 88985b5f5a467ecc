import type { UseMutationResult } from "@tanstack/react-query";

import type { SheetProps } from "@/components/ui/Sheet";
import { showErrorToast, showToast } from "@/components/ui/Toast";
import { hasErrorCode, hasErrorStatus } from "@/services/api/api-error";

export type SheetState = Pick<SheetProps, "isOpen" | "onClose">;

function isLostRace(error: unknown): boolean {
  return hasErrorStatus(error, 409) || hasErrorCode(error, "report_other_agency");
}

/**
 * Sends a sheet's mutation. After a failure the sheet stays open with its text, for a retry. After
 * a lost race it closes, because the screen behind it shows the current state.
 */
export function useSheetAction<Result, Input>(
  mutation: UseMutationResult<Result, Error, Input>,
  { isOpen, onClose }: SheetState,
) {
  /** Resolves to true on success, even if the result has unmounted the sheet by then. */
  async function submit(input: Input, successMessage: string): Promise<boolean> {
    try {
      await mutation.mutateAsync(input);
    } catch (error) {
      if (isLostRace(error)) {
        mutation.reset();
        onClose();
        showErrorToast(error);
      }
      return false;
    }
    onClose();
    showToast("success", successMessage);
    return true;
  }

  function closeSheet() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return {
    submit,
    sheetProps: {
      isOpen,
      onClose: closeSheet,
      isSubmitting: mutation.isPending,
      error: mutation.error,
    },
  };
}
