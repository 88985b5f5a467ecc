import { en } from "@/constants/i18n/en";
import { buildSurveyTemplate, buildTask } from "@/dev/api-server/routes/fieldwork-records";
import { createFormatter } from "@/utils/format";
import {
  buildSurveyPayload,
  buildSurveyValues,
  createSurveySchema,
  type SurveyValues,
} from "@/utils/survey-form";
import { buildTaskSubject } from "@/utils/work-subject";

const CAPTURED_AT = "2027-01-10T03:12:00.000Z";
const FIX = { lat: 23.79, lng: 90.4, accuracyM: 8, isMocked: false };
const template = buildSurveyTemplate([
  { key: "households", type: "number", required: true, minValue: 0, maxValue: 5000 },
  { key: "remarks", type: "text" },
  { key: "platform", type: "choice", options: ["Good", "Poor"] },
  { key: "photo", type: "photo" },
  { key: "location", type: "gps" },
]);

function listErrors(answers: SurveyValues["answers"]) {
  const { error } = createSurveySchema(en, createFormatter("en")).safeParse({ template, answers });
  return error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`) ?? [];
}

function buildPayload(answers: SurveyValues["answers"]) {
  return buildSurveyPayload(buildTaskSubject(buildTask(), []), { template, answers }, CAPTURED_AT);
}

test.each([
  ["0", []],
  ["১,২০০", []],
  [" ", ["answers.households: This is required."]],
  ["12,5", ["answers.households: Enter a number, such as 12 or 3.5."]],
  ["-1", ["answers.households: Enter 0 or more."]],
  ["5001", ["answers.households: Enter 5,000 or less."]],
])("the number answer %j has the errors %j", (households, expectedErrors) => {
  expect(listErrors({ households })).toEqual(expectedErrors);
});

test("a text answer over 1,000 characters is invalid", () => {
  expect(listErrors({ households: "1", remarks: "ক".repeat(1001) })).toEqual([
    "answers.remarks: Use 1000 characters or fewer.",
  ]);
});

test("the body holds numbers as numbers and leaves out blank answers", () => {
  const { body } = buildPayload({ households: "০", remarks: " ", platform: null, location: FIX });

  expect(body.answers).toEqual({ households: 0, location: FIX });
});

test("a photo answer keeps its stamp and its local path", () => {
  const payload = buildPayload({ photo: { path: "a.jpg", capturedAt: CAPTURED_AT, fix: FIX } });

  expect(payload.body.photoStamps).toEqual({ photo: { capturedAt: CAPTURED_AT, fix: FIX } });
  expect(payload.photoPaths).toEqual({ photo: "a.jpg" });
});

test("a correction reuses only the answers that fit the version and are not evidence", () => {
  const returnedAnswers = {
    households: 0,
    platform: "Fair",
    photo: "http://api.test/a",
    location: FIX,
    removed: "x",
  };

  expect(buildSurveyValues(template, returnedAnswers).answers).toEqual({ households: "0" });
});
