import { getRecordOr404, paginateRows, paginateRowsByCursor } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { Bill, Project } from "@/types/billing";
import type { HistoryEntry } from "@/types/history";

import { buildBill, buildContract, buildProject } from "./billing-records";

export function addBillingRoutes(addRoute: AddRoute) {
  const projects = new Map<string, Project>();
  const bills = new Map<string, Bill>();
  const history: HistoryEntry[] = [];

  function addProject(overrides: Partial<Project> = {}): Project {
    const project = buildProject(overrides);
    projects.set(project.id, project);
    return project;
  }

  function addBill(overrides: Partial<Bill> = {}): Bill {
    const bill = buildBill(overrides);
    bills.set(bill.id, bill);
    return bill;
  }

  function changeBill(id: string | undefined, changes: Partial<Bill>): Bill {
    return addBill({ ...getRecordOr404(bills, id), ...changes });
  }

  addRoute("GET", "/programmes", ({ query }) => paginateRows([], query));
  addRoute("GET", "/projects", ({ query }) => paginateRows([...projects.values()], query));
  addRoute("GET", "/projects/{id}", ({ params }) => getRecordOr404(projects, params.id));
  addRoute("GET", "/projects/{id}/totals", () => ({ progress: [], packages: [], amounts: null }));
  addRoute("GET", "/contracts", ({ query }) => paginateRows([buildContract()], query));
  addRoute("GET", "/contracts/{id}", () => buildContract());
  addRoute("GET", "/contracts/{id}/bill-figures", () => buildBill().figures);
  addRoute("GET", "/history", ({ query }) => paginateRowsByCursor(history, query));

  addRoute("GET", "/payments", ({ query }) => paginateRowsByCursor([...bills.values()], query));
  addRoute("POST", "/payments", ({ body }) => addBill(body));
  addRoute("GET", "/payments/{id}", ({ params }) => getRecordOr404(bills, params.id));
  addRoute("PATCH", "/payments/{id}", ({ params, body }) => changeBill(params.id, body));
  addRoute("DELETE", "/payments/{id}", ({ params }) => void bills.delete(params.id ?? ""));
  addRoute("POST", "/payments/{id}/verify", ({ params }) =>
    changeBill(params.id, { status: "verified", refusal: null }),
  );
  addRoute("POST", "/payments/{id}/pay", ({ params, body }) =>
    changeBill(params.id, { status: "paid", ...body }),
  );
  addRoute("GET", "/payments/{id}/evidence-link", ({ query }) => ({
    url: `http://api.test/evidence/${query.get("language")}/token`,
  }));

  return { bills, history, addBill, addProject };
}
