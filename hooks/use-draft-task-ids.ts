import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/context/AppProvider";
import { getDraftTaskId } from "@/utils/work-subject";

/** The tasks with an update or a survey that was started and not submitted, as of the last focus. */
export function useDraftTaskIds(): string[] {
  const { drafts, session, reportError } = useServices();
  const [taskIds, setTaskIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      drafts
        .listStored(session.getUserId())
        .then((storedDrafts) => storedDrafts.flatMap((draft) => getDraftTaskId(draft) ?? []))
        .then(setTaskIds, reportError);
    }, [drafts, session, reportError]),
  );

  return taskIds;
}
