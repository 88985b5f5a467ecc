import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, runManageCommand } from "./django";

const SCHEMA_PATH = "server/openapi.yaml";
const TYPES_PATH = "types/api.generated.ts";

function generateApiFiles(outputDirectory: string): void {
  const schemaPath = path.join(outputDirectory, SCHEMA_PATH);
  const typesPath = path.join(outputDirectory, TYPES_PATH);
  mkdirSync(path.dirname(schemaPath), { recursive: true });
  runManageCommand(["spectacular", "--validate", "--fail-on-warn", "--file", schemaPath]);
  // Without the option, a request field that has a default is typed as required.
  execFileSync(
    "openapi-typescript",
    [schemaPath, "--default-non-nullable=false", "--output", typesPath],
    { stdio: "inherit" },
  );
}

function checkApiFiles(): void {
  const expectedDirectory = path.join(ROOT_DIRECTORY, ".local/api-check");
  generateApiFiles(expectedDirectory);
  for (const filePath of [SCHEMA_PATH, TYPES_PATH]) {
    const expected = readFileSync(path.join(expectedDirectory, filePath));
    if (!expected.equals(readFileSync(path.join(ROOT_DIRECTORY, filePath)))) {
      console.error(`${filePath} is stale: run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

if (process.argv.includes("--check")) {
  checkApiFiles();
} else {
  generateApiFiles(ROOT_DIRECTORY);
}
