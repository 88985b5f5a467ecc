import { useEffect, useState } from "react";
import type { FieldValues, UseFormSubscribe } from "react-hook-form";

import type { Draft } from "@/services/drafts";
import type { OutboxContent } from "@/services/outbox/item";

/** Saves a form's values to `draft` as they change. `hasStorageError` covers submitting too. */
export function useDraftAutosave<Values extends FieldValues>(
  draft: Draft<Values>,
  subscribe: UseFormSubscribe<Values>,
) {
  const [hasStorageError, setHasStorageError] = useState(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void draft.save(values).then(
            () => setHasStorageError(false),
            () => setHasStorageError(true),
          ),
      }),
    [draft, subscribe],
  );

  function submitDraft(content: OutboxContent, onSubmitted: (itemId: string) => void) {
    return draft.submit(content).then(onSubmitted, () => setHasStorageError(true));
  }

  return { hasStorageError, submitDraft };
}
