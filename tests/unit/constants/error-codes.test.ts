import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { en } from "@/constants/i18n/en";

const SERVER_DIRECTORY = path.join(__dirname, "../../../server");
/** The back office and the integration API answer in English, and never to the app. */
const SKIPPED_DIRECTORY_PATTERN = /^(\..*|tests|migrations|backoffice|integrations)$/;
/** Matches a literal code, as in `ConflictError("task_closed", ...)` or `code="own_submission"`. */
const CODE_PATTERN =
  /(?:(?<!AccessDenied|NotFound)Error|_conflict|_error_body)\(\s*"(\w+)",|_?code ?= ?"(\w+)"/g;
const BACK_OFFICE_CODES = ["asset_conflict", "invalid_template", "template_outdated"];
/** These appear only under `fields`, in a response whose code is `invalid_input`. */
const FIELD_CODES = ["invalid", "required", "unknown_field"];
/** Only a fault in the app causes this, and the general message fits it. */
const CLIENT_FAULT_CODES = ["invalid_device_id"];

function listSourcePaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return entry.name.endsWith(".py") ? [entryPath] : [];
    return SKIPPED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSourcePaths(entryPath);
  });
}

function listServerCodes(): string[] {
  const source = listSourcePaths(SERVER_DIRECTORY).map((file) => readFileSync(file, "utf8"));
  const matches = [...source.join("\n").matchAll(CODE_PATTERN)];
  return [...new Set(matches.flatMap((match) => match[1] ?? match[2] ?? []))];
}

test("the scan finds each form of a literal code", () => {
  expect(listServerCodes()).toEqual(
    expect.arrayContaining(["task_closed", "report_closed", "server_error", "photo_too_large"]),
  );
});

// The compiler requires the same keys in the Bangla dictionary.
test("every error code that the server can send to the app has a translation", () => {
  const knownCodes = [
    ...Object.keys(en.errors),
    ...BACK_OFFICE_CODES,
    ...FIELD_CODES,
    ...CLIENT_FAULT_CODES,
  ];

  expect(listServerCodes().filter((code) => !knownCodes.includes(code))).toEqual([]);
});
