// Exports the release bundles, and checks their size and that they contain no development code.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./django";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, ".local/export");
const MAX_ANDROID_BYTE_COUNT = 4_500_000;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|tests|benchmarks|node_modules\/(leaflet|idb-keyval|react-native-web))\//;

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  cwd: ROOT_DIRECTORY,
  stdio: "inherit",
});

for (const platform of ["android", "ios"]) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".hbc"));
  assert.ok(bundleName, `${bundleDirectory} contains no Hermes bytecode`);
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert.ok(sources.includes("/app/App.tsx"), `The ${platform} source map lacks /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes`);
  assert.ok(
    platform !== "android" || byteCount < MAX_ANDROID_BYTE_COUNT,
    `The android bytecode must be under ${MAX_ANDROID_BYTE_COUNT} bytes, got ${byteCount}`,
  );
}
