import { createApi } from "./support/api";
import { queueReport } from "./support/outbox";
import { expect, test } from "./support/test";

test("a refused report shows its reason and can be discarded", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openScreen("Outbox");

  await queueReport(phone, { description: "Short" });

  await expect(phone.page.getByText("Some details are not valid")).toBeVisible();
  await phone.page.getByRole("button", { name: "Discard" }).click();
  await phone.page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(phone.page.getByText("Nothing waiting to send")).toBeVisible();
});

test("a report survives an offline restart and a lost response", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  const id = await queueReport(phone);
  await phone.restart();
  await phone.openScreen("Outbox");
  await expect(phone.page.getByText("Queued")).toBeVisible();

  await Promise.all([phone.faults.dropNextResponse("POST /reports"), phone.setOnline(true)]);
  await phone.restart();
  await phone.openScreen("Outbox");

  await expect(phone.page.getByText("Done", { exact: true })).toBeVisible();
  const { data } = await (await createApi()).GET("/reports/{id}", { params: { path: { id } } });
  expect(data?.timeline).toHaveLength(1);
});
