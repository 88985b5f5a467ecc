import { screen, waitFor } from "@testing-library/react-native";

import { buildBill } from "@/dev/api-server/routes/billing-records";
import { createBillingServer, MANAGER } from "@/tests/support/bills";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import type { User } from "@/types/api";
import type { Bill } from "@/types/billing";

async function openBill(fields: Partial<Bill> = {}, user: Partial<User> = MANAGER) {
  const { server, billing } = createBillingServer();
  const params = { paymentId: billing.addBill(fields).id };
  const app = await renderApp({ server, user, route: { name: "BillDetail", params } });
  await screen.findByText("What can be paid");
  return { app, server, billing };
}

describe("Bill Detail", () => {
  test("shows the limit calculation line by line", async () => {
    await openBill();

    expect(screen.getAllByText(/^(৳[\d,]+|\d+%)$/).map((text) => text.props.children)).toEqual([
      "৳1,50,000",
      "৳50,00,000",
      "40%",
      "৳18,00,000",
      "৳2,00,000",
    ]);
  });

  test("a refusal disables verification", async () => {
    await openBill({ refusal: { code: "bill_has_no_updates", updateIds: [] } });

    expect(screen.getByRole("button", { name: "Verify bill" })).toBeDisabled();
  });

  test("verification sends the amount that was shown", async () => {
    const { server } = await openBill();

    await pressButton("Verify bill");
    await pressButton("Verify bill");

    await screen.findByRole("button", { name: "Mark as paid" });
    expect(server.getRequests("POST /payments/bill-1/verify")[0]?.body).toEqual({
      reason: "",
      expectedAmount: "150000.00",
    });
  });

  test("an amount above the mean limit is not sent without a reason", async () => {
    await openBill({ refusal: { code: "amount_exceeds_mean_limit", updateIds: [] } });

    await pressButton("Verify bill");
    await pressButton("Verify bill");

    expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  });

  test("a refusal that arose since loading is explained with the current figures", async () => {
    const { server, billing } = await openBill();
    const figures = { ...buildBill().figures, limit: "50000.00" };
    billing.addBill({ figures, refusal: { code: "amount_exceeds_limit", updateIds: [] } });
    server.injectFault("*", { type: "status", status: 409, code: "amount_exceeds_limit" }, 1);

    await pressButton("Verify bill");
    await pressButton("Verify bill");

    expect(await screen.findByText("৳1,50,000 is above the limit of ৳50,000.")).toBeOnTheScreen();
  });

  test("a payment needs a reference", async () => {
    await openBill({ status: "verified" });

    await pressButton("Mark as paid");
    await pressButton("Mark as paid");

    expect(await screen.findByText("This is required.")).toBeOnTheScreen();
  });

  test("a draft is deleted after a confirmation", async () => {
    const { billing } = await openBill();

    await pressButton(/Delete draft/);
    await pressButton("Delete");

    await waitFor(() => expect(billing.bills.size).toBe(0));
  });

  test("the evidence page opens in the browser", async () => {
    const { app } = await openBill();

    await pressButton(/Printable evidence page/);

    await waitFor(() =>
      expect(app.adapters.system.openedUrls).toEqual(["http://api.test/evidence/en/token"]),
    );
  });

  test.each<[string, Partial<User>]>([
    ["an auditor", { role: "manager", isReadOnly: true }],
    ["a supervisor", { role: "supervisor" }],
    ["a contractor", { role: "field", isContractor: true }],
  ])("%s sees no write control", async (_, user) => {
    await openBill({}, user);

    expect(screen.queryByRole("button", { name: /Edit|Verify|Delete/ })).toBeNull();
  });

  test("offline, it says that changes need a connection", async () => {
    const { app } = await openBill();

    await app.setOnline(false);

    expect(screen.getByText("Bills can be changed only with a connection.")).toBeOnTheScreen();
  });
});
