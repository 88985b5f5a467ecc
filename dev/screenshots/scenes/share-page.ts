import { definePageScene } from "@/dev/screenshots/define-page-scene";
import { TEST_API_URL } from "@/dev/scripts/test-stack";

const REPORT_IDS = {
  "in-progress": "demo-report-pothole",
  fixed: "demo-report-fixed",
  duplicate: "demo-report-duplicate",
  "not-found": "unknown",
};

for (const [name, reportId] of Object.entries(REPORT_IDS)) {
  definePageScene(name, (language) => `${TEST_API_URL}/r/${reportId}?lang=${language}`);
}
