import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import type { Report } from "@/hooks/queries/reports";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { AUDITOR, createServerWithReports, SUPERVISOR } from "@/tests/support/review";

describe("the reports queue", () => {
  const DRAINS: Partial<Report>[] = [
    { description: "First drain" },
    { description: "Second drain", status: "assigned" },
  ];

  async function selectAll() {
    const app = await renderApp({
      server: createServerWithReports(...DRAINS),
      user: SUPERVISOR,
      route: { name: "Review" },
    });
    fireEvent(await screen.findByRole("button", { name: /First drain/ }), "longPress");
    await pressButton("Select all");
    return app;
  }

  test("a link can preset the status filter", async () => {
    const params = { section: "reports", statuses: ["assigned"] } as const;
    await renderApp({
      server: createServerWithReports(...DRAINS),
      user: SUPERVISOR,
      route: { name: "Review", params },
    });

    expect(await screen.findByText("Second drain")).toBeOnTheScreen();
    expect(screen.queryByText("First drain")).toBeNull();
  });

  test("Acknowledge sends only the new reports of a selection", async () => {
    const { server } = await selectAll();

    await pressButton("Acknowledge");

    await screen.findByText("Report is now: Acknowledged");
    expect(server.getRequests("POST /triage/status")[0]?.body).toEqual({
      reportIds: ["report-1"],
      status: "acknowledged",
    });
  });

  test("Merge leaves the kept report out of the duplicates", async () => {
    const { server } = await selectAll();
    await pressButton("Merge");
    await pressButton(/Second drain/);

    await pressButton("Merge");

    await screen.findByText("1 report merged");
    expect(server.getRequests("POST /triage/status")[0]?.body).toEqual({
      reportIds: ["report-1"],
      status: "duplicate",
      duplicateOf: "report-2",
    });
  });

  test("the Android back button ends a selection and stays on the queue", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await selectAll();
    const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

    const isConsumed = await act(async () => handleBackPress());

    expect(isConsumed).toBe(true);
    expect(screen.queryByRole("button", { name: "Select all" })).toBeNull();
  });

  test("marks a report that follows a fixed one", async () => {
    const server = createServerWithReports({ previousReportId: "fixed" });

    await renderApp({ server, user: SUPERVISOR, route: { name: "Review" } });

    expect(await screen.findByText("Reported again")).toBeOnTheScreen();
  });

  test("an auditor cannot select reports", async () => {
    await renderApp({
      server: createServerWithReports(...DRAINS),
      user: AUDITOR,
      route: { name: "Review" },
    });

    await screen.findByText("First drain");

    expect(screen.queryByRole("button", { name: "Select reports" })).toBeNull();
  });
});
