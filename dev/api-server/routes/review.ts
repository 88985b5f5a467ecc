import { getRecordOr404, paginateRows, paginateRowsByCursor } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { ApiServer } from "@/dev/api-server/server";
import type { Schemas } from "@/types/api";

type Stores = Pick<ApiServer, "reports" | "fieldwork">;

function addTriageRoutes(addRoute: AddRoute, { reports }: Stores) {
  const listReports = () => [...reports.records.values()];
  const changeReport = (id: string | undefined, changes: Partial<Schemas["Report"]> = {}) =>
    reports.add({ ...getRecordOr404(reports.records, id), ...changes });

  addRoute("GET", "/triage/reports", ({ query }) => {
    const statuses = query.getAll("status");
    const rows = listReports().filter(
      ({ status }) => statuses.length === 0 || statuses.includes(status),
    );
    return paginateRowsByCursor(
      rows.map((report) => ({ ...report, flagCount: 0 })),
      query,
    );
  });
  addRoute("GET", "/reports/{id}/triage", ({ params }) => ({
    flags: [],
    completionUpdates: [],
    hideReason: getRecordOr404(reports.records, params.id).isHidden ? "Shows a face" : "",
    transferReason: "",
  }));
  addRoute("GET", "/reports/{id}/merge-candidates", ({ params, query }) =>
    paginateRows(
      listReports().filter(({ id }) => id !== params.id),
      query,
    ),
  );
  addRoute("GET", "/reports/{id}/similar", () => ({ results: [], next: null }));
  addRoute("POST", "/triage/status", ({ body: { reportIds, status } }) =>
    reportIds.forEach((id) => changeReport(id, { status })),
  );
  addRoute("POST", "/reports/{id}/status", ({ params, body: { status } }) =>
    changeReport(params.id, { status }),
  );
  addRoute("POST", "/reports/{id}/transfer", ({ params, body: { agencyId } }) =>
    changeReport(params.id, { agencyId }),
  );
  addRoute("POST", "/reports/{id}/hide", ({ params }) =>
    changeReport(params.id, { isHidden: true }),
  );
  addRoute("POST", "/reports/{id}/restore", ({ params }) =>
    changeReport(params.id, { isHidden: false }),
  );
  addRoute("POST", "/reports/{id}/flag", () => undefined);
}

/** The supervisor's routes, over the reports and updates that `stores` already hold. */
export function addReviewRoutes(addRoute: AddRoute, stores: Stores) {
  const { updates, addUpdate } = stores.fieldwork;
  const setReviewStatus = (
    id: string | undefined,
    reviewStatus: Schemas["FieldUpdate"]["reviewStatus"],
  ) => addUpdate({ ...getRecordOr404(updates, id), reviewStatus });

  addTriageRoutes(addRoute, stores);
  addRoute("GET", "/review/submissions", ({ query }) => {
    const rows = [...updates.values()]
      .filter(({ reviewStatus }) => reviewStatus === query.get("reviewStatus"))
      .map((update) => ({
        ...update,
        type: "field_update" as const,
        templateTitle: null,
        templateTitleBn: null,
      }));
    return paginateRowsByCursor(rows, query);
  });
  addRoute("POST", "/updates/{id}/approve", ({ params }) => setReviewStatus(params.id, "approved"));
  addRoute("POST", "/updates/{id}/return", ({ params }) => setReviewStatus(params.id, "returned"));
  addRoute("POST", "/updates/{id}/reopen", ({ params }) => setReviewStatus(params.id, "pending"));
}
