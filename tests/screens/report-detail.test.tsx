import { fireEvent, screen } from "@testing-library/react-native";

import { createApiServer } from "@/dev/api-server/server";
import type { Report } from "@/hooks/queries/reports";
import { renderApp } from "@/tests/support/render-app";

const NORTH = { id: "north", name: "North City Works", nameBn: "" };
const SOUTH = { id: "south", name: "South City Works", nameBn: "" };
const AT = "2027-01-08T03:14:00Z";

function openReport(fields: Partial<Report> = {}) {
  const server = createApiServer();
  const { id } = server.reports.add(fields);
  return renderApp({ server, route: { name: "ReportDetail", params: { reportId: id } } });
}

test("shows each photo, the description and the pin", async () => {
  const photoUrls = ["http://api.test/media/1.jpg", "http://api.test/media/2.jpg"];

  await openReport({ photoUrls, description: "Lane floods after rain", lat: 23.8, lng: 90.4 });

  expect(await screen.findByText("Lane floods after rain")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Photo \d of 2$/ })).toHaveLength(2);
  expect(screen.getByTestId("marker-position")).toHaveProp("position", { lat: 23.8, lng: 90.4 });
});

test("a fixed report shows its completion photo", async () => {
  await openReport({
    status: "fixed",
    completionPhotoUrl: "http://api.test/media/after.jpg",
    timeline: [{ status: "fixed", at: AT, agency: NORTH, note: "" }],
  });

  expect(await screen.findByText("After the work")).toBeOnTheScreen();
});

test("the timeline shows a public note", async () => {
  const note = "Crew on site, patching by Monday.";
  await openReport({ timeline: [{ status: "acknowledged", at: AT, agency: NORTH, note }] });

  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test("the timeline names the agency of a transfer", async () => {
  await openReport({
    timeline: [
      { status: "submitted", at: AT, agency: NORTH, note: "" },
      { status: "submitted", at: AT, agency: SOUTH, note: "" },
    ],
  });

  expect(await screen.findByText("Passed to South City Works")).toBeOnTheScreen();
});

test("Follow adds one follower", async () => {
  await openReport({ followerCount: 13 });

  fireEvent.press(await screen.findByRole("button", { name: "Follow · 13" }));

  expect(await screen.findByRole("button", { name: "Following · 14" })).toBeOnTheScreen();
});

test("pressing Following unfollows", async () => {
  await openReport({ followerCount: 1, isFollowing: true });

  fireEvent.press(await screen.findByRole("button", { name: "Following · 1" }));

  expect(await screen.findByRole("button", { name: "Follow" })).toBeOnTheScreen();
});

test("a hidden report says that it is hidden", async () => {
  await openReport({ isHidden: true, description: "" });

  expect(await screen.findByText("Photos and description hidden")).toBeOnTheScreen();
});

test("Still a problem? sends a prefilled report that links to the fixed one", async () => {
  const { server } = await openReport({ id: "fixed", status: "fixed", category: "streetlight" });
  fireEvent.press(await screen.findByRole("button", { name: "Still a problem?" }));
  fireEvent.press(await screen.findByRole("button", { name: "Camera" }));
  await screen.findByRole("button", { name: "Remove photo 1" });

  fireEvent.press(screen.getByRole("button", { name: "Send report" }));

  await screen.findByText("Reported again after a fix");
  expect(server.getRequests("POST /reports")[0]?.body).toMatchObject({
    category: "streetlight",
    previousReportId: "fixed",
  });
});

test("an unknown report shows the not-found state", async () => {
  await renderApp({ route: { name: "ReportDetail", params: { reportId: "unknown" } } });

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});

test("offline, a report from the feed still shows its description", async () => {
  const server = createApiServer();
  server.reports.add({ description: "Lane floods after every rain" });
  const app = await renderApp({ server });
  const row = await screen.findByText("Lane floods after every rain");
  await app.setOnline(false);

  fireEvent.press(row);

  await screen.findByText("You are offline");
  expect(screen.getByText("Lane floods after every rain")).toBeOnTheScreen();
});
