import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/context/AppProvider";
import type { Draft, DraftOptions } from "@/services/drafts";

/**
 * Opens a form's draft with the options and the user of the first render, so a session that
 * expires while the form is open cannot make its submission anonymous.
 */
export function useDraft<Values>(options: DraftOptions<Values>) {
  const { drafts, session, reportError } = useServices();
  const [initial] = useState(() => ({ options, ownerId: session.getUserId() }));
  const [state, setState] = useState<{ draft: Draft<Values> | null; isError: boolean }>({
    draft: null,
    isError: false,
  });

  const reopen = useCallback(() => {
    drafts.open(initial.ownerId, initial.options).then(
      (draft) => setState({ draft, isError: false }),
      (error: unknown) => {
        reportError(error);
        setState({ draft: null, isError: true });
      },
    );
  }, [drafts, initial, reportError]);

  useEffect(reopen, [reopen]);

  /** The new draft has a new id, because an earlier attempt may have created a record with this one. */
  function restart() {
    setState({ draft: null, isError: false });
    void state.draft?.discard().catch(reportError).then(reopen);
  }

  return { ...state, reopen, restart };
}
