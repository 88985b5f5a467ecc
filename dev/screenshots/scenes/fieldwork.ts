import { defineScene } from "@/dev/screenshots/define-scene";
import { takePhoto } from "@/tests/e2e/support/fieldwork";
import type { Phone } from "@/tests/e2e/support/phone";
import { expect } from "@/tests/e2e/support/test";

const FIELD_STAFF = { account: "north.field" };
const AT_SCHOOL = { ...FIELD_STAFF, location: { lat: 23.7934, lng: 90.4086 } };

async function openUpdate(phone: Phone) {
  await phone.openScreen("FieldUpdate", { taskId: "demo-task-hand-pump" });
  await expect(phone.page.getByText("Package progress")).toBeAttached();
}

async function openSurvey(phone: Phone) {
  await phone.openScreen("SurveyFill", { taskId: "demo-task-survey" });
  await phone.page.getByRole("radio", { name: "Yes" }).click();
}

defineScene("update-empty", AT_SCHOOL, openUpdate);

defineScene("update", AT_SCHOOL, async (phone) => {
  await openUpdate(phone);
  await takePhoto(phone, "borehole");
  await phone.page.getByRole("button", { name: "Increase progress" }).click({ clickCount: 15 });
  await phone.page.getByRole("textbox", { name: "Note" }).fill("Casing installed to 80 m.");
});

defineScene(
  "update-warnings",
  { ...FIELD_STAFF, location: { lat: 23.7976, lng: 90.4085, accuracyM: 140 } },
  async (phone) => {
    await openUpdate(phone);
    await takePhoto(phone, "borehole");
  },
);

defineScene(
  "update-away",
  { ...FIELD_STAFF, location: { lat: 23.7976, lng: 90.4085, accuracyM: 140 } },
  openUpdate,
);

defineScene("update-denied", { ...FIELD_STAFF, location: "denied" }, openUpdate);

defineScene("update-camera-denied", { ...AT_SCHOOL, camera: "blocked" }, async (phone) => {
  await openUpdate(phone);
  await expect(phone.page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

defineScene("update-no-gps", { ...FIELD_STAFF, location: "denied" }, async (phone) => {
  await openUpdate(phone);
  await phone.providePhoto(phone.page.getByRole("button", { name: "Take photo" }));
  await expect(phone.page.getByText("This photo has no GPS position")).toBeAttached();
  await phone.page.getByRole("button", { name: "Submit update" }).click();
});

defineScene("update-restored", AT_SCHOOL, async (phone) => {
  await openUpdate(phone);
  await takePhoto(phone, "tubewell");
  await phone.page.getByRole("button", { name: "Back" }).click();
  await openUpdate(phone);
});

defineScene("update-loading", AT_SCHOOL, async (phone) => {
  phone.faults.hold("GET /tasks/{id}");
  await phone.openScreen("FieldUpdate", { taskId: "demo-task-valves" });
});

defineScene("update-not-found", AT_SCHOOL, async (phone) => {
  await phone.openScreen("FieldUpdate", { taskId: "unknown-task" });
  await expect(phone.page.getByRole("button", { name: "Go back" })).toBeVisible();
});

defineScene("update-asset", AT_SCHOOL, async (phone) => {
  await phone.openScreen("FieldUpdate", { assetId: "demo-asset-tubewell" });
  await takePhoto(phone, "tubewell");
  await phone.page.getByRole("radio", { name: "Fair" }).click();
});

defineScene("asset-updates", AT_SCHOOL, async (phone) => {
  await phone.openScreen("AssetDetail", { assetId: "demo-asset-tubewell" });
  await phone.waitUntilIdle();
  return phone.page.getByRole("button", { name: "Fill in a survey" });
});

defineScene("survey", AT_SCHOOL, async (phone) => {
  await openSurvey(phone);
  await phone.page.getByRole("textbox", { name: "Households that use it" }).fill("34");
  await phone.page.getByRole("radio", { name: "Fair" }).click();
});

defineScene("survey-errors", AT_SCHOOL, async (phone) => {
  await openSurvey(phone);
  await phone.page.getByRole("textbox", { name: "Depth in metres" }).fill("1200");
  await phone.page.getByRole("button", { name: "Submit survey" }).click();
  await expect(phone.page.getByText("Enter 1,000 or less.")).toBeVisible();
});

defineScene("survey-evidence", AT_SCHOOL, async (phone) => {
  await openSurvey(phone);
  await takePhoto(phone, "tubewell");
  await phone.page.getByRole("button", { name: "Record my position" }).click();
  return phone.page.getByRole("button", { name: "Record again" });
});

defineScene(
  "survey-permissions-denied",
  { ...FIELD_STAFF, camera: "blocked", location: "denied" },
  async (phone) => {
    await openSurvey(phone);
    return phone.page.getByText("Location is off for Nojor");
  },
);

defineScene("update-no-photo", AT_SCHOOL, async (phone) => {
  await openUpdate(phone);
  await phone.page.getByRole("button", { name: "Submit update" }).click();
  await expect(phone.page.getByText("Take a photo of the work.")).toBeVisible();
});

defineScene("update-correction", AT_SCHOOL, (phone) =>
  phone.openScreen("FieldUpdate", { taskId: "demo-task-wall" }),
);

defineScene("survey-correction", { account: "north.field2" }, (phone) =>
  phone.openScreen("SurveyFill", { taskId: "demo-task-drain-survey" }),
);
