import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import { createApiServer } from "@/dev/api-server/server";
import { renderApp } from "@/tests/support/render-app";
import { scrollList } from "@/tests/support/scroll-list";

const DETAIL_ROUTE = { name: "AssetDetail", params: { assetId: "asset-1" } } as const;
const SEARCH_ROUTE = { name: "AssetSearch" } as const;

function createServer(assets = [buildAsset()]) {
  const server = createApiServer();
  addAssetRoutes(server.addRoute, assets);
  return server;
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
}

describe("Asset Detail", () => {
  test("shows the type, site, condition and code", async () => {
    await renderApp({ server: createServer(), route: DETAIL_ROUTE });

    expect(await screen.findByText("Pump · Ward 19 primary school")).toBeOnTheScreen();
    expect(screen.getByText("Condition: fair")).toBeOnTheScreen();
    expect(screen.getByText("7K2M-9QXD-4T")).toBeOnTheScreen();
  });

  test("names the component of an open issue", async () => {
    const server = createServer();
    server.reports.add({ assetId: "asset-1", componentId: "handle", category: "water_supply" });

    await renderApp({ server, route: DETAIL_ROUTE });

    expect(await screen.findByText("Water supply · Handle")).toBeOnTheScreen();
  });

  test("prefills a report with the tapped component and the asset's pin", async () => {
    await renderApp({ server: createServer(), route: DETAIL_ROUTE });

    fireEvent.press(await screen.findByText("Handle"));

    expect(await screen.findByText("School pump · Handle")).toBeOnTheScreen();
    expect(screen.getByLabelText("Location of the problem")).toHaveProp("position", {
      lat: 23.7931,
      lng: 90.4085,
    });
  });

  test("does not claim that there are no issues when they fail to load", async () => {
    const server = createServer();
    server.injectFault("GET /reports", { type: "status", status: 400, code: "invalid_input" });

    await renderApp({ server, route: DETAIL_ROUTE });

    expect(await screen.findByText("Could not load the open issues")).toBeOnTheScreen();
    expect(screen.queryByText("No open issues")).not.toBeOnTheScreen();
  });

  test("shows Not found for an unknown asset", async () => {
    await renderApp({ server: createServer([]), route: DETAIL_ROUTE });

    expect(await screen.findByText("Not found")).toBeOnTheScreen();
  });
});

describe("Asset Search", () => {
  test("sends only the text at which typing paused", async () => {
    const { server } = await renderApp({ server: createServer(), route: SEARCH_ROUTE });

    ["p", "pu", "pump"].forEach(typeSearch);
    await screen.findByText("School pump");

    expect(server.getRequests("GET /assets").map(({ query }) => query.get("q"))).toEqual(["pump"]);
  });

  test("loads the next page at the end of the first", async () => {
    const assets = Array.from({ length: 30 }, (_, index) =>
      buildAsset({ id: `asset-${index}`, name: `Pump ${index}` }),
    );
    const { server } = await renderApp({ server: createServer(assets), route: SEARCH_ROUTE });
    typeSearch("Pump");

    scrollList(await screen.findByText("Pump 0"), 20);

    await waitFor(() =>
      expect(server.getRequests("GET /assets").map(({ query }) => query.get("page"))).toEqual([
        null,
        "2",
      ]),
    );
  });

  test("shows which component matched", async () => {
    await renderApp({ server: createServer(), route: SEARCH_ROUTE });

    typeSearch("Hand");

    expect(await screen.findByText("Component: Handle")).toBeOnTheScreen();
  });

  test("opens the tapped asset", async () => {
    await renderApp({ server: createServer(), route: SEARCH_ROUTE });
    typeSearch("pump");

    fireEvent.press(await screen.findByText("School pump"));

    expect(await screen.findByRole("heading", { name: "School pump" })).toBeOnTheScreen();
  });

  test("says when nothing matches", async () => {
    await renderApp({ server: createServer(), route: SEARCH_ROUTE });

    typeSearch("bridge");

    expect(await screen.findByText("No assets found")).toBeOnTheScreen();
  });

  test("says that it is offline, not that nothing matches", async () => {
    await renderApp({ server: createServer(), route: SEARCH_ROUTE, isOnline: false });

    typeSearch("pump");

    expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  });
});
