import { act, screen } from "@testing-library/react-native";

import { device } from "@/tests/support/device";
import { renderApp } from "@/tests/support/render-app";

test("opens in the preferred language", async () => {
  await renderApp({ preferences: { language: "bn" } });

  expect(await screen.findByRole("tab", { name: "আরও" })).toBeOnTheScreen();
});

test.each([
  ["citizen", "Home, Map, Scan, My Reports, More"],
  ["field", "Tasks, Map, Scan, Outbox, More"],
  ["supervisor", "Tasks, Review, Map, Scan, More"],
  ["manager", "Tasks, Review, Programmes, Map, More"],
] as const)("the role %s opens on the first of the tabs %s", async (role, expectedLabels) => {
  await renderApp({ user: { role } });

  const tabs = await screen.findAllByRole("tab");

  expect(tabs.map((tab) => tab.props.accessibilityLabel).join(", ")).toBe(expectedLabels);
  expect(tabs[0]).toBeSelected();
});

test("keeps the signed-in role after an offline restart", async () => {
  const app = await renderApp({ user: { role: "manager" }, route: { name: "More" } });
  await app.setOnline(false);
  app.adapters.crashReporter.role = null;

  await app.restart();

  expect(app.adapters.crashReporter.role).toBe("manager");
});

test("Home's header stays mounted when the first GPS fix arrives", async () => {
  let deliverFix = () => {};
  device.positionDelay = new Promise((resolve) => (deliverFix = resolve));
  await renderApp();
  const languageSwitch = await screen.findByRole("button", { name: "বাংলা" });
  expect(screen.queryByRole("checkbox", { name: "All" })).toBeNull();

  await act(async () => deliverFix());

  await screen.findByRole("checkbox", { name: "All" });
  expect(languageSwitch).toBeOnTheScreen();
});
