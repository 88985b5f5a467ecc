import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/render-app";

test("opens in the preferred language", async () => {
  await renderApp({ preferences: { language: "bn" } });

  expect(await screen.findByRole("tab", { name: "আরও" })).toBeOnTheScreen();
});

test("keeps the signed-in role after an offline restart", async () => {
  const app = await renderApp({ user: { role: "manager" }, route: { name: "More" } });
  await app.setOnline(false);
  app.adapters.crashReporter.role = null;

  await app.restart();

  expect(app.adapters.crashReporter.role).toBe("manager");
});
