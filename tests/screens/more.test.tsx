import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { loadPreferences, usePreferencesStore } from "@/stores/preferences";
import { renderApp } from "@/tests/support/render-app";

async function openMore(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole("tab", { name: "More" }));
  await screen.findByRole("heading", { name: "Settings" });
  return app;
}

test("choosing Bangla translates the screen", async () => {
  await openMore();
  fireEvent.press(screen.getByRole("radio", { name: "বাংলা" }));
  expect(screen.getByRole("heading", { name: "সেটিংস" })).toBeOnTheScreen();
});

test("choosing the dark theme recolours the text", async () => {
  await openMore();
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
  expect(screen.getByText("Language")).toHaveStyle({ color: "#f0ede0" });
});

test("choosing 150% enlarges the text", async () => {
  await openMore();
  fireEvent.press(screen.getByRole("radio", { name: "150%" }));
  expect(screen.getByText("Language")).toHaveStyle({ fontSize: 21 });
});

test("a Bangla name gets the Bangla line height in the English interface", async () => {
  await openMore();
  expect(screen.getByText("বাংলা")).toHaveStyle({ fontSize: 14, lineHeight: 21 });
});

test("stored preferences are applied at launch", async () => {
  const app = await openMore();
  const record = { version: 1, state: { language: "bn" } };
  await AsyncStorage.setItem("preferences", JSON.stringify(record));
  await app.restart();
  expect(await screen.findByRole("tab", { name: "আরও" })).toBeOnTheScreen();
});

test("a corrupt preferences record leaves the defaults", async () => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.setItem("preferences", "{");
  await loadPreferences();
  expect(usePreferencesStore.getState()).toEqual({ language: null, theme: "system", textScale: 1 });
});

test("the privacy notice opens from More", async () => {
  await openMore();
  fireEvent.press(screen.getByRole("button", { name: "Privacy notice" }));
  expect(await screen.findByRole("heading", { name: "What everyone can see" })).toBeOnTheScreen();
});

test("a citizen opens Outbox from More, with a back button", async () => {
  await openMore();
  fireEvent.press(screen.getByRole("button", { name: "Outbox" }));
  expect(await screen.findByRole("button", { name: "Back" })).toBeOnTheScreen();
});

test("field staff have Outbox as a tab and not as a row", async () => {
  await openMore({ user: { role: "field" } });
  expect(screen.getByRole("tab", { name: "Outbox" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Outbox" })).toBeNull();
});

test("a role change closes the previous role's screens and leaves More", async () => {
  const app = await openMore();
  await app.openScreen({ name: "Privacy" });
  await act(() => app.services.session.start(app.server.addUser({ role: "field" })));
  expect(await screen.findByRole("tab", { name: "More" })).not.toBeSelected();
  expect(screen.queryByText("What everyone can see", { includeHiddenElements: true })).toBeNull();
});

test("a contractor has a row for its payments", async () => {
  await openMore({ user: { role: "field", isContractor: true } });
  expect(screen.getByRole("button", { name: "Payments" })).toBeOnTheScreen();
});
