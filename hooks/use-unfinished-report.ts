import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/context/AppProvider";
import { useCurrentUser } from "@/stores/session";
import { getReportDraftOptions, hasUserContent, type ReportFormValues } from "@/utils/report-form";

/** The draft that New Report would restore. It is read whenever the screen gains focus. */
export function useUnfinishedReport(): ReportFormValues | null {
  const { drafts, reportError } = useServices();
  const ownerId = useCurrentUser()?.id ?? null;
  const [values, setValues] = useState<ReportFormValues | null>(null);

  useFocusEffect(
    useCallback(() => {
      drafts
        .open(ownerId, getReportDraftOptions())
        .then((draft) => setValues(draft.restoredValues), reportError);
    }, [drafts, ownerId, reportError]),
  );

  return values && hasUserContent(values) ? values : null;
}
