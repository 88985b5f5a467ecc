import { createApi } from "./support/api";
import { chooseOption, submitUpdate } from "./support/fieldwork";
import { expect, test } from "./support/test";
import { decide, sendDrainReport } from "./support/triage";

// In the south agency's area, and over 1 km from every demo report.
const DRAIN_LOCATION = { lat: 23.69, lng: 90.45 };

test("two reports of one drain are merged, assigned, repaired and published as fixed", async ({
  openPhone,
}) => {
  const keptId = await sendDrainReport("Drain overflows at the ferry ghat", DRAIN_LOCATION);
  const duplicateId = await sendDrainReport("Sewage on the ferry ghat road", DRAIN_LOCATION);
  const supervisor = await openPhone({ account: "south.supervisor" });
  const { page } = supervisor;

  await page.getByRole("tab", { name: "Review" }).click();
  await page.getByRole("button", { name: "Select reports" }).click();
  await page.getByRole("checkbox", { name: "Drain overflows at the ferry ghat" }).click();
  await page.getByRole("checkbox", { name: "Sewage on the ferry ghat road" }).click();
  await page.getByRole("button", { name: "Merge" }).click();
  await page.getByRole("button", { name: "Drain overflows at the ferry ghat" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Merge" }).click();
  await page.getByRole("button", { name: "Stop selecting" }).click();

  await page.getByRole("button", { name: "Drain overflows at the ferry ghat" }).click();
  await page.getByRole("button", { name: "Assign", exact: true }).click();
  await chooseOption(supervisor, "Assign to", "Field staff");
  await page.getByRole("dialog").getByRole("button", { name: "Assign", exact: true }).click();
  await expect(page.getByRole("button", { name: "Mark in progress" })).toBeVisible();

  const api = await createApi("south.supervisor");
  const tasks = await api.GET("/tasks", { params: { query: { reportId: keptId } } });
  const engineer = await openPhone({ account: "south.field", location: DRAIN_LOCATION });
  await submitUpdate(engineer, tasks.data!.results[0]!.id, "blocked_drain");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("radio", { name: /^Field work/ }).click();
  await page.getByRole("button", { name: "Fix: Blocked drain" }).click();
  await decide(supervisor, "Approve", "Approve and mark fixed");

  const reportParams = (id: string) => ({ params: { path: { id } } });
  const { data: kept } = await api.GET("/reports/{id}", reportParams(keptId));
  const { data: duplicate } = await api.GET("/reports/{id}", reportParams(duplicateId));
  expect(kept).toMatchObject({ status: "fixed", followerCount: 2 });
  expect(duplicate).toMatchObject({ status: "duplicate", duplicateOf: keptId });
  expect((await fetch(kept!.completionPhotoUrl!)).status).toBe(200);
});
