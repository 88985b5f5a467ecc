import { expect, test } from "./support/test";

test("starts in the phone's language while offline", async ({ openPhone }) => {
  const phone = await openPhone({ language: "bn" });
  await phone.setOnline(false);

  await phone.restart();

  await expect(phone.page.getByRole("tab", { name: "আরও" })).toBeVisible();
});
