import { NORTH_LOCATION } from "@/dev/demo-locations";
import type { Schemas } from "@/types/api";
import type { SurveyField, SurveyTemplate, Task } from "@/types/fieldwork";

const CAPTURED_AT = "2027-01-10T03:12:00Z";
const SITE_NAME = "Banani primary school";

const SUBMISSION_DEFAULTS = {
  taskId: null,
  taskTitle: null,
  projectId: null,
  projectName: null,
  siteId: "site-1",
  siteName: SITE_NAME,
  assetId: null,
  assetName: null,
  reportId: null,
  reportStatus: null,
  submitterId: "submitter",
  submitterName: "Field engineer",
  supersedesId: null,
  supersededById: null,
  capturedAt: CAPTURED_AT,
  syncedAt: CAPTURED_AT,
  reviewStatus: "pending",
  reviewComment: "",
  reviewedAt: null,
  reviewedByName: null,
  targetLat: NORTH_LOCATION.lat,
  targetLng: NORTH_LOCATION.lng,
  accuracyM: 8,
  distanceM: 0,
  radiusM: 200,
  thumbnailUrl: "http://api.test/media/photo/thumbnail",
} as const;

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: "task",
    title: "Borehole to 120 m",
    status: "open",
    dueDate: "2999-01-14",
    returnComment: "",
    assigneeId: "assignee",
    assigneeName: "Field engineer",
    createdBy: "supervisor",
    createdByName: "Ward supervisor",
    createdAt: CAPTURED_AT,
    projectId: "project-1",
    projectName: "Safe water",
    packageId: "package-1",
    packageName: "Boreholes",
    packageProgressPct: 40,
    siteId: "site-1",
    target: { kind: "site", name: SITE_NAME, ...NORTH_LOCATION, radiusM: 200 },
    reportId: null,
    report: null,
    assetId: null,
    asset: null,
    surveyTemplateId: null,
    surveyTemplate: null,
    updates: [],
    surveyResponses: [],
    ...overrides,
  };
}

export function buildUpdate(
  overrides: Partial<Schemas["FieldUpdate"]> = {},
): Schemas["FieldUpdate"] {
  return {
    ...SUBMISSION_DEFAULTS,
    id: "update",
    flags: [],
    packageId: "package-1",
    packageName: "Boreholes",
    photoUrl: "http://api.test/media/photo",
    photoLat: NORTH_LOCATION.lat,
    photoLng: NORTH_LOCATION.lng,
    progressPct: 55,
    note: "",
    componentId: null,
    componentName: null,
    condition: null,
    previousApprovedUpdate: null,
    ...overrides,
  };
}

/** A field's label defaults to its key. */
export function buildSurveyTemplate(
  fields: (Pick<SurveyField, "key" | "type"> & Partial<SurveyField>)[],
  overrides: Partial<SurveyTemplate> = {},
): SurveyTemplate {
  const fieldDefaults = {
    labelBn: "",
    required: false,
    options: [],
    optionsBn: [],
    minValue: null,
    maxValue: null,
  };
  return {
    id: "template-1",
    agencyId: null,
    seriesId: "series-1",
    version: 1,
    title: "Tubewell inspection",
    titleBn: "নলকূপ পরিদর্শন",
    fields: fields.map((field) => ({ ...fieldDefaults, label: field.key, ...field })),
    ...overrides,
  };
}

export function buildSurveyResponse(
  overrides: Partial<Schemas["SurveyResponse"]> = {},
): Schemas["SurveyResponse"] {
  const template = overrides.template ?? buildSurveyTemplate([]);
  return {
    ...SUBMISSION_DEFAULTS,
    ...NORTH_LOCATION,
    id: "response",
    flags: [],
    template,
    templateId: template.id,
    templateTitle: template.title,
    templateTitleBn: template.titleBn,
    answers: {},
    photoStamps: {},
    ...overrides,
  };
}
