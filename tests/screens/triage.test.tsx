import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { Report } from "@/hooks/queries/reports";
import { getSentBody } from "@/tests/support/field-forms";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { AUDITOR, createServerWithReports, SUPERVISOR } from "@/tests/support/review";
import type { User } from "@/types/api";

async function openReport(user?: Partial<User>, server = createServerWithReports({})) {
  const route = { name: "ReportDetail", params: { reportId: "report-1" } } as const;
  const app = await renderApp({ server, user, route });
  await screen.findByRole("button", { name: "Share" });
  return app;
}

describe("Report Detail", () => {
  test("Acknowledge sends the public note and shows the new status", async () => {
    const { server } = await openReport(SUPERVISOR);
    await pressButton("Acknowledge");
    fireEvent.changeText(screen.getByLabelText("Public note"), "Crew comes on Monday");

    await pressButton("Acknowledge");

    expect(await screen.findByText("Acknowledged")).toBeOnTheScreen();
    expect(server.getRequests("POST /reports/report-1/status")[0]?.body).toEqual({
      status: "acknowledged",
      note: "Crew comes on Monday",
    });
  });

  test.each([
    [/100%/, "update-1"],
    [null, null],
  ])("Mark fixed with the choice %s publishes the photo of %s", async (choice, expectedId) => {
    const server = createServerWithReports({ status: "in_progress" });
    const update = {
      id: "update-1",
      thumbnailUrl: "",
      capturedAt: "2020-03-08T06:00:00Z",
      progressPct: 100,
    };
    server.addRoute("GET", "/reports/{id}/triage", () => ({
      flags: [],
      completionUpdates: [update],
      hideReason: "",
      transferReason: "",
    }));
    await openReport(SUPERVISOR, server);
    await pressButton("Mark fixed");
    await screen.findByText("Photo of the finished work");

    if (choice) fireEvent.press(screen.getByRole("radio", { name: choice }));
    await pressButton("Mark fixed");

    expect(await getSentBody(server, "POST /reports/report-1/status")).toMatchObject({
      completionUpdateId: expectedId,
    });
  });

  test("a rejection without a reason is not sent", async () => {
    const { server } = await openReport(SUPERVISOR);
    await pressButton("More actions");
    await pressButton(/^Reject with a reason/);

    await pressButton("Reject");

    expect(screen.getByText("Write a reason.")).toBeOnTheScreen();
    expect(server.getRequests("POST /triage/status")).toEqual([]);
  });

  test("a lost race names the current status and removes the actions", async () => {
    const { server } = await openReport(SUPERVISOR);
    server.reports.add({ id: "report-1", agencyId: "north", status: "rejected" });
    server.injectFault("POST /reports/report-1/status", {
      type: "status",
      status: 409,
      code: "report_closed",
      params: { status: "rejected" },
    });
    await pressButton("Acknowledge");

    await pressButton("Acknowledge");

    expect(await screen.findByText(/already closed as “Rejected”/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole("button", { name: "Assign" })).toBeNull());
  });

  test("a decision made offline keeps its text and asks for a connection", async () => {
    const app = await openReport(SUPERVISOR);
    await pressButton("Acknowledge");
    fireEvent.changeText(screen.getByLabelText("Public note"), "Crew comes on Monday");
    await app.setOnline(false);

    await pressButton("Acknowledge");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Crew comes on Monday")).toBeOnTheScreen();
  });

  test("a transferred report loses its actions", async () => {
    const server = createServerWithReports({});
    const south = { id: "south", name: "South City Works", nameBn: "" };
    server.addRoute("GET", "/triage/agencies", () => ({ results: [south], next: null }));
    await openReport(SUPERVISOR, server);
    await pressButton("More actions");
    await pressButton(/^Transfer to another agency/);
    await pressButton("Agency: Choose");
    fireEvent.press(await screen.findByRole("radio", { name: "South City Works" }));
    fireEvent.changeText(screen.getByLabelText("Reason"), "Their road");

    await pressButton("Transfer");

    expect(await screen.findByText("Passed to South City Works")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
  });

  test("a flagged report can be hidden from its notice", async () => {
    const server = createServerWithReports({});
    server.addRoute("GET", "/reports/{id}/triage", () => ({
      flags: [{ reason: "offensive" as const, count: 2 }],
      completionUpdates: [],
      hideReason: "",
      transferReason: "",
    }));
    await openReport(SUPERVISOR, server);
    await screen.findByText("Flagged 2 times");
    await pressButton("Hide");
    fireEvent.changeText(screen.getByLabelText("Reason"), "Names a neighbour");

    await pressButton("Hide");

    expect(await screen.findByText(/The agency has hidden them/)).toBeOnTheScreen();
  });

  test("a hidden report can be restored with a reason", async () => {
    await openReport(
      SUPERVISOR,
      createServerWithReports({ isHidden: true, description: "Open manhole" }),
    );
    await pressButton("Restore");
    fireEvent.changeText(screen.getByLabelText("Reason"), "Hid the wrong report");

    await pressButton("Restore");

    expect(await screen.findByText("Open manhole")).toBeOnTheScreen();
  });

  test("an auditor reads why a report is hidden, and cannot restore it", async () => {
    await openReport(AUDITOR, createServerWithReports({ isHidden: true }));

    await screen.findByText("Shows a face");

    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
  });

  test.each([
    ["an auditor", AUDITOR],
    ["field staff", { role: "field" }],
    ["another agency's supervisor", { ...SUPERVISOR, agencyId: "south" }],
  ] as const)("%s sees no triage actions", async (_, user) => {
    await openReport(user);

    expect(screen.queryByRole("button", { name: /Acknowledge|Assign|More actions/ })).toBeNull();
  });

  test("a citizen can flag a report", async () => {
    const { server } = await openReport();
    await pressButton("Flag this report");

    await pressButton("Spam or not a real problem");

    expect(await screen.findByText("Thank you. The agency will take a look.")).toBeOnTheScreen();
    expect(server.getRequests("POST /reports/report-1/flag")[0]?.body).toEqual({ reason: "spam" });
  });

  test("Share sends the link of the public page", async () => {
    const { adapters } = await openReport();

    await pressButton("Share");

    expect(adapters.system.shared).toEqual([
      {
        message: "Pothole · Submitted. Follow this report on Nojor:",
        url: "http://api.test/r/report-1",
      },
    ]);
  });
});

describe("similar reports", () => {
  async function openSimilarReports(...reports: Partial<Report>[]) {
    const server = createServerWithReports({}, ...reports);
    const results = [...server.reports.records.values()].slice(1);
    server.addRoute("GET", "/reports/{id}/similar", () => ({ results, next: null }));
    await openReport(SUPERVISOR, server);
    await pressButton(/^2 similar reports within 100 m/);
    return server;
  }

  test("the checked ones are merged into the open report", async () => {
    const server = await openSimilarReports({}, { description: "Another pothole" });
    fireEvent.press(await screen.findByRole("checkbox", { name: /Another pothole/ }));
    await pressButton("Merge");

    await pressButton("Merge");

    await screen.findByText("1 report merged");
    expect(server.getRequests("POST /triage/status")[0]?.body).toEqual({
      reportIds: ["report-2"],
      status: "duplicate",
      duplicateOf: "report-1",
    });
  });

  test("an assigned one starts unchecked", async () => {
    await openSimilarReports({}, { description: "Crew on its way", status: "assigned" });

    expect(await screen.findByRole("checkbox", { name: /Crew on its way/ })).not.toBeChecked();
  });
});

describe("nojor:// links", () => {
  test("a link that starts the app opens its report", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("nojor://reports/report-1");

    await renderApp({ server: createServerWithReports({}) });

    expect(await screen.findByRole("heading", { name: "Progress" })).toBeOnTheScreen();
  });

  test("a link opens its report while the app runs", async () => {
    const addEventListener = jest.mocked(Linking.addEventListener).mockClear();
    await renderApp({ server: createServerWithReports({}) });

    await act(async () => {
      for (const [, listener] of addEventListener.mock.calls) {
        listener({ url: "nojor://reports/report-1" });
      }
    });

    expect(await screen.findByRole("heading", { name: "Progress" })).toBeOnTheScreen();
  });
});
