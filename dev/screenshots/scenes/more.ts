import { defineScene } from "@/dev/screenshots/define-scene";

defineScene("anonymous", {}, (phone) => phone.openScreen("More"));
defineScene("manager", { account: "north.manager" }, (phone) => phone.openScreen("More"));
defineScene("settings", { account: "north.field" }, async (phone) => {
  await phone.openScreen("More");
  return phone.page.getByRole("button", { name: "Privacy notice" });
});
defineScene("privacy", {}, (phone) => phone.openScreen("Privacy"));
