import { StackActions, useNavigation } from "@react-navigation/native";

import { useMarkRead } from "@/hooks/queries/notifications";
import { parseNotificationUrl } from "@/utils/notifications";

const RECORD_SCREENS: Record<string, { name: string; idParam: string } | undefined> = {
  reports: { name: "ReportDetail", idParam: "reportId" },
  tasks: { name: "TaskDetail", idParam: "taskId" },
  updates: { name: "UpdateReview", idParam: "updateId" },
  "survey-responses": { name: "SurveyResponseReview", idParam: "responseId" },
};

/** Returns a function that opens the record of a notification's URL and marks it as read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();
  return function openNotification(url: string): void {
    const link = parseNotificationUrl(url);
    if (!link) return;
    if (link.notificationId) markRead({ ids: [link.notificationId] });
    const screen = RECORD_SCREENS[link.resource];
    if (screen) {
      navigation.dispatch(StackActions.push(screen.name, { [screen.idParam]: link.recordId }));
    }
  };
}
