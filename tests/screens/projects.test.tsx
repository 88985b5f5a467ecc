import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addBillingRoutes } from "@/dev/api-server/routes/billing";
import { buildHistoryEntry } from "@/dev/api-server/routes/billing-records";
import { addFieldworkRoutes } from "@/dev/api-server/routes/fieldwork";
import { createApiServer } from "@/dev/api-server/server";
import { renderApp } from "@/tests/support/render-app";
import type { Schemas, User } from "@/types/api";

const MANAGER = { role: "manager" } as const;
const OVERVIEW: Schemas["Overview"] = {
  openReports: [
    { status: "submitted", count: 12 },
    { status: "assigned", count: 3 },
  ],
  medianDaysToFix: 4.5,
  fixSampleCount: 20,
  fixWindowDays: 90,
  pendingReviewCount: 7,
  overdueTaskCount: 2,
  countLimit: 1000,
};

const TENDER: Schemas["Tender"] = {
  id: "tender-1",
  projectId: "project-1",
  projectName: "Safe water",
  contractId: "contract-1",
  reference: "T-7/2026",
  openDate: "2026-05-01",
  closeDate: "2026-06-01",
  status: "awarded",
};

function createServer(overview = OVERVIEW) {
  const server = createApiServer();
  addFieldworkRoutes(server.addRoute).addUpdate({ progressPct: 55 });
  const billing = addBillingRoutes(server.addRoute);
  billing.addProject({ externalRef: "NCW-19" });
  billing.history.push(buildHistoryEntry());
  server.addRoute("GET", "/overview", () => overview);
  return server;
}

async function openProgrammes(user: Partial<User> = MANAGER, server = createServer()) {
  await renderApp({ server, user, route: { name: "Programmes" } });
  return server;
}

async function openProject(user: Partial<User> = MANAGER, server = createServer()) {
  const route = { name: "ProjectDetail", params: { projectId: "project-1" } } as const;
  await renderApp({ server, user, route });
  await screen.findByRole("heading", { name: "Safe water" });
  return server;
}

describe("Programmes", () => {
  test("a count that reached the limit is marked and explained", async () => {
    await openProgrammes(MANAGER, createServer({ ...OVERVIEW, pendingReviewCount: 1000 }));

    expect(await screen.findByRole("button", { name: "1,000+ to review" })).toBeOnTheScreen();
    expect(screen.getByText(/Counts stop at 1,000\./)).toBeOnTheScreen();
  });

  test("the overdue figure opens the agency's overdue tasks", async () => {
    const server = await openProgrammes();

    fireEvent.press(await screen.findByRole("button", { name: "2 tasks overdue" }));

    await waitFor(() =>
      expect(server.getRequests("GET /tasks").at(-1)?.query.get("isOverdue")).toBe("true"),
    );
  });

  test.each([
    ["3 Assigned", "assigned"],
    ["4.5 days to fix", "fixed"],
  ])("the figure %s opens the reports that are %s", async (name, expectedStatus) => {
    const server = await openProgrammes();

    fireEvent.press(await screen.findByRole("button", { name }));

    await waitFor(() =>
      expect(server.getRequests("GET /triage/reports").at(-1)?.query.getAll("status")).toEqual([
        expectedStatus,
      ]),
    );
  });

  test("the pending figure opens the review queue", async () => {
    const server = await openProgrammes();

    fireEvent.press(await screen.findByRole("button", { name: "7 to review" }));

    await waitFor(() => expect(server.getRequests("GET /review/submissions")).not.toEqual([]));
  });

  test("field staff see projects, and the overview is not requested", async () => {
    const server = await openProgrammes({ role: "field" });

    expect(await screen.findByText("Safe water")).toBeOnTheScreen();
    expect(server.getRequests("GET /overview")).toEqual([]);
  });
});

describe("Project Detail", () => {
  test("shows the external reference", async () => {
    await openProject();

    expect(screen.getByText(/Ref\. NCW-19/)).toBeOnTheScreen();
  });

  test.each<[string, Partial<User>, string]>([
    ["field staff", { role: "field" }, "Packages Sites Photos"],
    [
      "contractors",
      { role: "field", isContractor: true },
      "Packages Sites Photos Contracts Payments",
    ],
    [
      "supervisors",
      { role: "supervisor" },
      "Packages Sites Photos Contracts Payments Tenders History",
    ],
  ])("offers %s only the sections that they may read", async (_, user, expectedSections) => {
    await openProject(user);

    const labels = screen.getAllByRole("checkbox").map((chip) => chip.props.accessibilityLabel);
    expect(labels.join(" ")).toBe(expectedSections);
  });

  test("requests only the selected section", async () => {
    const server = await openProject();

    fireEvent.press(screen.getByRole("checkbox", { name: "Contracts" }));

    await screen.findByText("Contract W-19/2026");
    expect(server.getRequests("GET /history")).toEqual([]);
  });

  test("shows the approved progress of the project and of its package", async () => {
    await openProject();

    expect(screen.getAllByText("40%")).toHaveLength(2);
  });

  test("a contract opens with its contractor and signing date", async () => {
    await openProject();

    fireEvent.press(screen.getByRole("checkbox", { name: "Contracts" }));
    fireEvent.press(await screen.findByText("Contract W-19/2026"));

    expect(await screen.findByText(/15 July 2026/)).toBeOnTheScreen();
    expect(screen.getByText(/Demo Drilling Ltd/)).toBeOnTheScreen();
  });

  test("a tender opens with its dates and the contract that it led to", async () => {
    const server = createServer();
    server.addRoute("GET", "/tenders", () => ({ results: [TENDER], next: null }));
    server.addRoute("GET", "/tenders/{id}", () => TENDER);
    await openProject(MANAGER, server);

    fireEvent.press(screen.getByRole("checkbox", { name: "Tenders" }));
    fireEvent.press(await screen.findByText("Tender T-7/2026"));

    expect(await screen.findByText("Contract W-19/2026")).toBeOnTheScreen();
    expect(screen.getByText("1 June 2026")).toBeOnTheScreen();
  });

  test("a package opens its field updates", async () => {
    const server = await openProject();

    fireEvent.press(screen.getByRole("button", { name: /^Boreholes/ }));

    expect(await screen.findByText("Boreholes · 55%")).toBeOnTheScreen();
    expect(server.getRequests("GET /updates")[0]?.query.get("packageId")).toBe("package-1");
  });

  test("going back from a package's update returns to its list", async () => {
    await openProject();
    fireEvent.press(screen.getByRole("button", { name: /^Boreholes/ }));
    fireEvent.press(await screen.findByText("Boreholes · 55%"));
    await screen.findByRole("heading", { name: "Review update" });

    fireEvent.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("heading", { name: "Boreholes" })).toBeOnTheScreen();
  });

  test("a new bill starts on the project's only contract", async () => {
    await openProject();

    fireEvent.press(screen.getByRole("checkbox", { name: "Payments" }));
    fireEvent.press(await screen.findByRole("button", { name: "New bill" }));

    expect(await screen.findByRole("button", { name: /^Contract: W-19/ })).toBeOnTheScreen();
  });

  test("offers an auditor no new bill", async () => {
    await openProject({ role: "manager", isReadOnly: true });

    fireEvent.press(screen.getByRole("checkbox", { name: "Payments" }));

    await screen.findByText("No bills yet");
    expect(screen.queryByRole("button", { name: "New bill" })).toBeNull();
  });
});

describe("History", () => {
  async function openHistory() {
    const server = createServer();
    await renderApp({ server, user: MANAGER, route: { name: "History" } });
    await screen.findByText("Project director verified bill “3 · W-19/2026”");
    return (name: string) => server.getRequests("GET /history").at(-1)?.query.get(name);
  }

  test("is filtered by record type", async () => {
    const getLastParameter = await openHistory();

    fireEvent.press(screen.getByRole("button", { name: "Record type" }));
    fireEvent.press(await screen.findByRole("radio", { name: "Bill" }));

    await waitFor(() => expect(getLastParameter("entityType")).toBe("payment_record"));
  });

  test("is filtered by date", async () => {
    const getLastParameter = await openHistory();

    fireEvent.press(screen.getByRole("button", { name: "Dates" }));
    fireEvent.press(await screen.findByRole("button", { name: /^From/ }));
    fireEvent(await screen.findByTestId("date-picker"), "select", new Date(2027, 0, 5));

    await waitFor(() => expect(getLastParameter("fromDate")).toBe("2027-01-05"));
  });
});
