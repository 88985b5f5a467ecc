import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import { createApiServer } from "@/dev/api-server/server";
import { NORTH_LOCATION, SOUTH_LOCATION } from "@/dev/demo-locations";
import { device } from "@/tests/support/device";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import type { Schemas } from "@/types/api";

const MAP_ROUTE = { name: "Map" } as const;
const NO_PINS = { reports: [], assets: [], sites: [], projects: [], weightedPoints: [] };
const STREET_REGION = { ...NORTH_LOCATION, latDelta: 0.002, lngDelta: 0.002 };

/** The server's map shows its stored reports and `pins`. */
function createServer(pins: Partial<Schemas["MapPins"]> = {}) {
  const server = createApiServer();
  server.addRoute("GET", "/map/pins", ({ query }) => {
    const reports = [...server.reports.records.values()].filter(
      ({ category }) => !query.has("category") || query.get("category") === category,
    );
    return { ...NO_PINS, reports, ...pins };
  });
  return server;
}

const getMapRegion = () => screen.getByTestId("map").props.region;

test("previews a tapped report and opens its detail", async () => {
  const server = createServer();
  server.reports.add({ description: "Deep pothole at the gate", followerCount: 14 });
  await renderApp({ server, route: MAP_ROUTE });

  await pressButton("Pothole · Submitted");
  fireEvent.press(await screen.findByText("Pothole · Right here · 14 following"));

  expect(await screen.findByRole("heading", { name: "Progress" })).toBeOnTheScreen();
});

test("previews a tapped asset and opens its detail", async () => {
  const asset = buildAsset();
  const server = createServer({ assets: [asset] });
  addAssetRoutes(server.addRoute, [asset]);
  await renderApp({ server, route: MAP_ROUTE });

  await pressButton("School pump · Pump · Fair");
  fireEvent.press(screen.getByText("Open ›"));

  expect(await screen.findByText("Condition: fair")).toBeOnTheScreen();
});

test("opens a site's project for staff", async () => {
  const site = { id: "site", name: "School", projectId: "water", projectName: "Safe water" };
  const server = createServer({ sites: [{ ...site, ...NORTH_LOCATION }] });
  await renderApp({ server, route: MAP_ROUTE, user: { role: "field" } });

  await pressButton("School · Site");
  fireEvent.press(screen.getByText("Open ›"));

  await waitFor(() => expect(server.getRequests("GET /projects/water")).toHaveLength(1));
});

test("opens a project from its pin", async () => {
  const project = { id: "water", name: "Safe water", status: "active", progressPct: 40 } as const;
  const server = createServer({ projects: [{ ...project, ...NORTH_LOCATION }] });
  await renderApp({ server, route: MAP_ROUTE, user: { role: "field" } });

  await pressButton("Safe water · Project · Active");
  await pressButton(/Open ›/);

  await waitFor(() => expect(server.getRequests("GET /projects/water")).toHaveLength(1));
});

test("offers a citizen only the public layers", async () => {
  await renderApp({ server: createServer(), route: MAP_ROUTE });

  expect(screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Reports",
    "Assets",
  ]);
});

test("removes a hidden layer's pins and preview", async () => {
  await renderApp({ server: createServer({ assets: [buildAsset()] }), route: MAP_ROUTE });
  await pressButton("School pump · Pump · Fair");

  fireEvent.press(screen.getByRole("checkbox", { name: "Assets" }));

  await screen.findByText("Nothing to show here");
  expect(screen.queryByText("School pump")).not.toBeOnTheScreen();
});

test("steps through reports at the same location", async () => {
  const server = createServer();
  server.reports.add({ description: "First pothole report" });
  server.reports.add({ description: "Second pothole report" });
  await renderApp({ server, route: MAP_ROUTE });

  await pressButton("2 here");
  await screen.findByText("First pothole report");
  await pressButton("Next");

  expect(await screen.findByText("Second pothole report")).toBeOnTheScreen();
  expect(screen.getByText("2 of 2 at this spot")).toBeOnTheScreen();
});

test("loads the reports of a weighted point that zooming cannot separate", async () => {
  const server = createApiServer();
  const report = server.reports.add({ description: "One of many reports" });
  server.addRoute("GET", "/map/pins", ({ query }) =>
    query.get("isWeighted") === "false"
      ? { ...NO_PINS, reports: [report] }
      : { ...NO_PINS, weightedPoints: [{ layer: "reports", ...NORTH_LOCATION, count: 640 }] },
  );
  await renderApp({ server, route: MAP_ROUTE });
  await screen.findByRole("button", { name: "640 here" });
  fireEvent(screen.getByTestId("map"), "regionChange", STREET_REGION);

  await pressButton("640 here");

  expect(await screen.findByText("One of many reports")).toBeOnTheScreen();
});

test("shows an unsent report as Waiting to send while offline", async () => {
  const app = await renderApp({ server: createServer(), route: MAP_ROUTE, isOnline: false });
  const payload = {
    category: "pothole",
    description: "Unsent pothole",
    ...NORTH_LOCATION,
  } as const;

  await act(() =>
    app.services.outbox.submit({
      ownerId: null,
      id: "unsent",
      kind: "report",
      payload,
      localPhotoPaths: [],
    }),
  );
  await pressButton("Pothole · Waiting to send");

  expect(screen.getByText("Unsent pothole")).toBeOnTheScreen();
});

test("offers to clear a filter that matches nothing", async () => {
  const server = createServer();
  server.reports.add();
  await renderApp({ server, route: MAP_ROUTE });

  await pressButton("Category");
  fireEvent.press(screen.getByRole("radio", { name: "Footpath" }));
  await pressButton("Clear filters");

  expect(await screen.findByRole("button", { name: "Pothole · Submitted" })).toBeOnTheScreen();
});

test("keeps the last pins, with their age, while panning offline", async () => {
  const server = createServer();
  server.reports.add();
  const app = await renderApp({ server, route: MAP_ROUTE });
  await screen.findByRole("button", { name: "Pothole · Submitted" });

  await app.setOnline(false);
  fireEvent(screen.getByTestId("map"), "regionChange", STREET_REGION);

  expect(await screen.findByText("Offline · updated just now")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pothole · Submitted" })).toBeOnTheScreen();
});

test("offers Retry, not the empty message, after an error", async () => {
  const server = createServer();
  server.reports.add();
  server.injectFault("GET /map/pins", { type: "status", status: 400, code: "invalid_input" });
  await renderApp({ server, route: MAP_ROUTE });
  await screen.findByText("Could not load this area");

  server.clearFaults();
  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Pothole · Submitted" })).toBeOnTheScreen();
});

test("moves to the phone's current location", async () => {
  await renderApp({ server: createServer(), route: MAP_ROUTE });
  await waitFor(() => expect(getMapRegion()).toMatchObject(NORTH_LOCATION));

  device.position = SOUTH_LOCATION;
  await pressButton("Go to my location");

  await waitFor(() => expect(getMapRegion()).toMatchObject(SOUTH_LOCATION));
});

test("leads to Settings when location is blocked", async () => {
  device.locationPermission.setState("blocked");
  const app = await renderApp({ server: createServer(), route: MAP_ROUTE });

  await pressButton("Go to my location");
  await pressButton("Open Settings");

  expect(app.adapters.system.openSettingsCount).toBe(1);
});
