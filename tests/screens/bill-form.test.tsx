import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addBillingRoutes } from "@/dev/api-server/routes/billing";
import { addFieldworkRoutes } from "@/dev/api-server/routes/fieldwork";
import { createApiServer } from "@/dev/api-server/server";
import { createBillingServer, MANAGER } from "@/tests/support/bills";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { scrollList } from "@/tests/support/scroll-list";

async function openNewBill() {
  const { server, billing } = createBillingServer();
  const route = { name: "NewBill", params: { contractId: "contract-1" } } as const;
  const app = await renderApp({ server, user: MANAGER, route });
  fireEvent.changeText(await screen.findByLabelText("Bill number"), "4");
  fireEvent.changeText(screen.getByLabelText("Amount in taka"), "১,২৫,০০০");
  fireEvent.press(await screen.findByRole("checkbox", { name: /Boreholes · 55%/ }));
  return { app, server, billing, route };
}

/** Opens an empty form on a contract that has one approved update at each percentage. */
async function openFormWithUpdates(percentages: number[]) {
  const server = createApiServer();
  const fieldwork = addFieldworkRoutes(server.addRoute);
  addBillingRoutes(server.addRoute);
  for (const progressPct of percentages) {
    fieldwork.addUpdate({ id: `update-${progressPct}`, progressPct, reviewStatus: "approved" });
  }
  const route = { name: "NewBill", params: { contractId: "contract-1" } } as const;
  return renderApp({ server, user: MANAGER, route });
}

async function toggleUpdate(progressPct: number) {
  const name = new RegExp(`Boreholes · ${progressPct}%`);
  const checkbox = await screen.findByRole("checkbox", { name });
  await act(async () => fireEvent.press(checkbox));
}

describe("the bill form", () => {
  test("shows what has been paid on the contract", async () => {
    await openNewBill();

    expect(await screen.findByText("Paid ৳18,00,000")).toBeOnTheScreen();
  });

  test("sends a decimal amount and the progress of the chosen update", async () => {
    const { server } = await openNewBill();

    await pressButton("Save draft");

    await screen.findByText("What can be paid");
    expect(server.getRequests("POST /payments")[0]?.body).toMatchObject({
      amount: "125000",
      progressPct: 55,
      updateIds: ["update-1"],
    });
  });

  test("shows the limit of the chosen evidence", async () => {
    await openFormWithUpdates([40]);

    await toggleUpdate(40);

    expect(await screen.findByText("৳2,00,000")).toBeOnTheScreen();
  });

  test("requests the limit at the chosen update's progress", async () => {
    const { server } = await openFormWithUpdates([50, 30]);

    await toggleUpdate(30);

    await screen.findByText("৳2,00,000");
    const [request] = server.getRequests("GET /contracts/contract-1/bill-figures");
    expect(request?.query.get("progressPct")).toBe("30");
  });

  test("the claim follows the highest chosen update", async () => {
    await openFormWithUpdates([50, 40]);

    await toggleUpdate(40);
    await toggleUpdate(50);

    expect(screen.getByLabelText("Claimed progress (%)")).toHaveDisplayValue("50");
  });

  test("choosing an update keeps a typed claim", async () => {
    await openFormWithUpdates([50]);
    fireEvent.changeText(await screen.findByLabelText("Claimed progress (%)"), "45");

    await toggleUpdate(50);

    expect(screen.getByLabelText("Claimed progress (%)")).toHaveDisplayValue("45");
  });

  test("an older update is chosen under See all, and then stays in the form", async () => {
    await openFormWithUpdates([50, 40, 30, 20, 10]);

    await pressButton("See all");
    await toggleUpdate(10);
    await pressButton("Close");

    expect(screen.getByRole("checkbox", { name: /Boreholes · 10%/ })).toBeChecked();
  });

  test("an update chosen from the third page stays in the form after scrolling back", async () => {
    const { server } = await openFormWithUpdates(
      Array.from({ length: 41 }, (_, index) => index + 1),
    );
    const scrollTo = (rowIndex: number) =>
      act(async () => scrollList(screen.getAllByRole("checkbox").at(-1)!, rowIndex));
    await pressButton("See all");
    await screen.findByRole("checkbox", { name: /Boreholes · 5%/ });
    await scrollTo(10);
    await waitFor(() => expect(server.getRequests("GET /updates")).toHaveLength(2));
    await scrollTo(35);
    await toggleUpdate(41);

    await scrollTo(0);
    await pressButton("Close");

    expect(screen.getByRole("checkbox", { name: /Boreholes · 41%/ })).toBeChecked();
  });

  test("explains a duplicate bill number", async () => {
    const { server } = await openNewBill();
    server.injectFault("POST /payments", {
      type: "status",
      status: 409,
      code: "duplicate_bill_no",
    });

    await pressButton("Save draft");

    expect(await screen.findByText(/already has a bill with this number/)).toBeOnTheScreen();
  });

  test("updates the bill that an attempt with a lost response created", async () => {
    const { server } = await openNewBill();
    server.injectFault("POST /payments", { type: "drop_response" }, 1);
    await pressButton("Save draft");
    await screen.findByText(/Could not reach the server/);
    server.injectFault("POST /payments", { type: "status", status: 409, code: "id_conflict" });

    fireEvent.changeText(screen.getByLabelText("Amount in taka"), "99000");
    await pressButton("Save draft");

    expect(await screen.findByText("৳99,000")).toBeOnTheScreen();
  });

  test("replaces the bill that an attempt with a lost response put on another contract", async () => {
    const { server, billing } = await openNewBill();
    server.injectFault("POST /payments", { type: "drop_response" }, 1);
    await pressButton("Save draft");
    await screen.findByText(/Could not reach the server/);
    billing.bills.forEach((bill) => (bill.contractId = "contract-2"));
    server.injectFault("POST /payments", { type: "status", status: 409, code: "id_conflict" }, 1);

    await pressButton("Save draft");

    await screen.findByText("What can be paid");
    expect([...billing.bills.values()].map((bill) => bill.contractId)).toEqual(["contract-1"]);
  });

  test("Start again leaves the bill that an attempt with a lost response created", async () => {
    const { app, server, billing, route } = await openNewBill();
    server.injectFault("POST /payments", { type: "drop_response" }, 1);
    await pressButton("Save draft");
    await screen.findByText(/Could not reach the server/);
    await app.restart(route);

    await pressButton("Start again");
    await pressButton("Discard");
    await waitFor(() => expect(screen.getByLabelText("Bill number")).toHaveDisplayValue(""));
    fireEvent.changeText(screen.getByLabelText("Bill number"), "5");
    fireEvent.changeText(screen.getByLabelText("Amount in taka"), "99000");
    fireEvent.press(await screen.findByRole("checkbox", { name: /Boreholes · 55%/ }));
    await pressButton("Save draft");

    await screen.findByText("What can be paid");
    expect([...billing.bills.values()].map((bill) => bill.billNo)).toEqual(["4", "5"]);
  });

  test("restores its values after a restart", async () => {
    const { app, route } = await openNewBill();

    await app.restart(route);

    expect(await screen.findByDisplayValue("১,২৫,০০০")).toBeOnTheScreen();
  });
});
