import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createApiServer } from "@/dev/api-server/server";
import { device } from "@/tests/support/device";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { scrollList } from "@/tests/support/scroll-list";

const EMPTY_MESSAGE = "No reports near you yet — be the first";

function createServerWithReport() {
  const server = createApiServer();
  server.reports.add({ description: "Deep pothole at the gate", lat: 23.79358, lng: 90.4078 });
  return server;
}

function getLastFeedQuery(server: ReturnType<typeof createApiServer>) {
  return Object.fromEntries(server.getRequests("GET /reports").at(-1)?.query ?? []);
}

test("Acceptance check 1: a fresh install shows nearby reports once location is allowed", async () => {
  device.locationPermission.setState("undetermined");
  await renderApp({ server: createServerWithReport() });

  fireEvent.press(await screen.findByRole("button", { name: "Allow location" }));

  expect(await screen.findByText("Deep pothole at the gate")).toBeOnTheScreen();
});

test("Acceptance check 1: an area with no reports shows the empty message", async () => {
  await renderApp();

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test("an empty feed has one button for reporting", async () => {
  await renderApp();
  await screen.findByText(EMPTY_MESSAGE);

  expect(screen.getAllByRole("button", { name: /^Report/ })).toHaveLength(1);
});

test("asks for reports within 5 km of the phone", async () => {
  const { server } = await renderApp();
  await screen.findByText(EMPTY_MESSAGE);

  expect(getLastFeedQuery(server)).toEqual({ lat: "23.7925", lng: "90.4078", radius: "5000" });
});

test("a row shows the category and the distance", async () => {
  await renderApp({ server: createServerWithReport() });

  expect(await screen.findByText("Pothole · 120 m")).toBeOnTheScreen();
});

test("a row shows the thumbnail, the status and the age", async () => {
  const server = createApiServer();
  const thumbnailUrl = "http://api.test/media/thumbnail.jpg";
  server.reports.add({ thumbnailUrl, status: "acknowledged", createdAt: "2020-03-08T12:00:00" });

  await renderApp({ server });

  const row = within(await screen.findByRole("button", { name: /Acknowledged/ }));
  expect(row.getByText("8 Mar 2020")).toBeOnTheScreen();
  expect(row.UNSAFE_getByType(Image).props.source.uri).toBe(thumbnailUrl);
});

test("the status filter is sent to the server", async () => {
  const { server } = await renderApp({ server: createServerWithReport() });

  await pressButton("Status");
  fireEvent.press(await screen.findByRole("radio", { name: "Fixed" }));

  await waitFor(() => expect(getLastFeedQuery(server).status).toBe("fixed"));
});

test("a long feed refetches only its first two pages on the way back to the top", async () => {
  const server = createApiServer();
  for (let index = 0; index < 70; index += 1) server.reports.add();
  await renderApp({ server });
  await screen.findAllByText(/^Pothole · /);
  const scrollTo = (rowIndex: number) =>
    act(async () => scrollList(screen.getAllByText(/^Pothole · /)[0]!, rowIndex));
  const listRequestedPages = () =>
    server.getRequests("GET /reports").map(({ query }) => query.get("page") ?? "1");
  await scrollTo(10);
  await waitFor(() => expect(listRequestedPages().at(-1)).toBe("2"));
  await scrollTo(30);
  await waitFor(() => expect(listRequestedPages().at(-1)).toBe("3"));

  await scrollTo(0);

  await waitFor(() => expect(listRequestedPages().slice(-3)).toEqual(["3", "1", "2"]));
});

test("a filter with no match offers to clear the filters", async () => {
  await renderApp({ server: createServerWithReport() });
  fireEvent.press(await screen.findByRole("checkbox", { name: "Streetlight" }));

  fireEvent.press(await screen.findByRole("button", { name: "Clear filters" }));

  expect(await screen.findByText("Deep pothole at the gate")).toBeOnTheScreen();
});

test("a failed load shows Retry and not the empty message", async () => {
  const server = createApiServer();
  server.injectFault("GET /reports", { type: "status", status: 400, code: "invalid_input" });

  await renderApp({ server });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test("with location denied, the feed loads for an area chosen on the map", async () => {
  device.locationPermission.setState("blocked");
  const { server } = await renderApp();
  fireEvent.press(await screen.findByRole("button", { name: "Choose an area on the map" }));
  const region = { lat: 22.35, lng: 91.8, latDelta: 0.1, lngDelta: 0.1 };
  fireEvent(await screen.findByTestId("map"), "regionChange", region);

  fireEvent.press(screen.getByRole("button", { name: "Show reports here" }));

  await screen.findByText(EMPTY_MESSAGE);
  expect(getLastFeedQuery(server)).toMatchObject({ lat: "22.35", lng: "91.8" });
});

async function renderWithCachedFeed() {
  const app = await renderApp({ server: createServerWithReport() });
  await waitFor(
    async () => expect(await app.adapters.textFiles.read("query-cache.json")).toMatch(/the gate/),
    { timeout: 5000 },
  );
  return app;
}

test("a cold start with no network and no GPS shows the cached feed", async () => {
  const app = await renderWithCachedFeed();
  await app.setOnline(false);
  device.position = null;

  await app.restart();

  expect(await screen.findByText("Deep pothole at the gate")).toBeOnTheScreen();
  expect(screen.getByText("Offline · updated just now")).toBeOnTheScreen();
});

test("a cold start shows the cached feed while the server and the GPS have not answered", async () => {
  const app = await renderWithCachedFeed();
  let answer = () => {};
  const until = new Promise<void>((resolve) => (answer = resolve));
  app.server.injectFault("*", { type: "delay", until });
  device.positionDelay = until;

  await app.restart();

  expect(await screen.findByText("Deep pothole at the gate")).toBeOnTheScreen();
  await act(async () => answer());
});

test("the header switches the language", async () => {
  await renderApp({ server: createServerWithReport() });

  fireEvent.press(await screen.findByRole("button", { name: "বাংলা" }));

  expect(await screen.findByText("গর্ত · ১২০ মি")).toBeOnTheScreen();
});
