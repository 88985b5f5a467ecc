import { bn } from "@/constants/i18n/bn";
import { en } from "@/constants/i18n/en";
import { buildNotification } from "@/dev/api-server/routes/notifications";
import {
  buildNotificationUrl,
  describeNotification,
  parseNotificationUrl,
} from "@/utils/notifications";

test.each([
  ["report_status_changed", { status: "in_progress" }, "Work has started"],
  ["report_merged", {}, "Joined with another report"],
  ["report_transferred", { agencyName: "South City Works" }, "Passed to South City Works"],
  ["task_assigned", {}, "New task for you"],
  ["submission_approved", { submissionType: "survey_response" }, "Survey approved"],
  ["submission_returned", { submissionType: "field_update" }, "Update returned for correction"],
  ["submission_reopened", { submissionType: "field_update" }, "Update reopened for review"],
] as const)("describes %s", (type, params, expectedTitle) => {
  expect(describeNotification(buildNotification({ type, params }), en, "en").title).toBe(
    expectedTitle,
  );
});

test("names the agency in Bangla", () => {
  const params = { agencyName: "South City Works", agencyNameBn: "দক্ষিণ নগর পূর্ত" };
  const notification = buildNotification({ type: "report_transferred", params });

  expect(describeNotification(notification, bn, "bn").title).toBe("এখন দায়িত্বে: দক্ষিণ নগর পূর্ত");
});

test.each([
  [{ reportId: "r-1" }, "reports", "r-1"],
  [{ taskId: "t_1", submissionType: "field_update", submissionId: "u1" }, "tasks", "t_1"],
  [{ submissionType: "field_update", submissionId: "u1" }, "updates", "u1"],
  [{ submissionType: "survey_response", submissionId: "s1" }, "survey-responses", "s1"],
] as const)("links %j to its record", (params, resource, recordId) => {
  const url = buildNotificationUrl(buildNotification({ id: "n1", params }));

  expect(parseNotificationUrl(url)).toEqual({ resource, recordId, notificationId: "n1" });
});

test("does not parse a link of another scheme", () => {
  expect(parseNotificationUrl("https://reports/r-1")).toBeNull();
});
