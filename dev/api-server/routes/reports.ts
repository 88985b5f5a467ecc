import { getRecordOr404, paginateRows } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { Schemas } from "@/types/api";

import type { Media } from "./media";

type Report = Schemas["Report"];

function matchesFilter(
  query: URLSearchParams,
  name: "category" | "status" | "assetId",
  report: Report,
) {
  return !query.has(name) || query.getAll(name).includes(report[name] ?? "");
}

export function addReportRoutes(addRoute: AddRoute, media: Media) {
  const records = new Map<string, Report>();

  function add(overrides: Partial<Report> = {}): Report {
    const createdAt = overrides.createdAt ?? new Date().toISOString();
    const report: Report = {
      id: `report-${records.size + 1}`,
      category: "pothole",
      status: "submitted",
      description: "Deep pothole in the left lane",
      photoUrls: [],
      thumbnailUrl: overrides.photoUrls?.[0] ?? null,
      completionPhotoUrl: null,
      lat: 23.7925,
      lng: 90.4078,
      distanceM: 120,
      agency: null,
      agencyId: null,
      assetId: null,
      assetName: null,
      componentId: null,
      componentName: null,
      duplicateOf: null,
      previousReportId: null,
      followerCount: 0,
      isFollowing: false,
      isHidden: false,
      isOwn: false,
      createdAt,
      updatedAt: createdAt,
      timeline: [{ status: "submitted", at: createdAt, agency: null, note: "" }],
      ...overrides,
    };
    records.set(report.id, report);
    return report;
  }

  function setFollowing(id: string | undefined, isFollowing: boolean): Report {
    const report = getRecordOr404(records, id);
    const followerCount = report.followerCount + Number(isFollowing) - Number(report.isFollowing);
    return add({ ...report, isFollowing, followerCount });
  }

  addRoute("GET", "/reports", ({ query }) => {
    const reports = [...records.values()].filter((report) =>
      (["category", "status", "assetId"] as const).every((name) =>
        matchesFilter(query, name, report),
      ),
    );
    return paginateRows(reports, query);
  });

  addRoute("POST", "/reports", ({ body: { assetCode: _assetCode, ...fields } }, response) => {
    const existingReport = records.get(fields.id);
    if (existingReport) return existingReport;
    media.assertUploaded(fields.photoUrls);
    response.status = 201;
    return add({ ...fields, isOwn: true, isFollowing: true, followerCount: 1 });
  });

  addRoute("GET", "/reports/{id}", ({ params }) => getRecordOr404(records, params.id));
  addRoute("PUT", "/reports/{id}/follow", ({ params }) => setFollowing(params.id, true));
  addRoute("DELETE", "/reports/{id}/follow", ({ params }) => setFollowing(params.id, false));

  return { records, add };
}
