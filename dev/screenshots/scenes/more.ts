import { defineScene } from "@/dev/screenshots/define-scene";

defineScene("anonymous", {}, (phone) => phone.openScreen("More"));
defineScene("manager", { account: "north.manager" }, (phone) => phone.openScreen("More"));
defineScene("privacy", {}, (phone) => phone.openScreen("Privacy"));
