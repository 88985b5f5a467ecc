// Generates the native projects, checks the permissions they declare, and deletes them again.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./django";

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  // Added by expo-dev-client.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8");
}

function checkAndroidManifest(): void {
  const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)".*/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkInfoPlist(): void {
  const plist = readProjectFile("ios/Nojor/Info.plist");
  const usages = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g)];
  assert.deepEqual(usages.map(([, key]) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const [, key, text = ""] of usages) {
    assert.doesNotMatch(text, /PRODUCT_NAME/, `${key} has a plugin's default text`);
  }
  assert.match(plist, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
}

const nativeDirectories = ["android", "ios"].map((name) => path.join(ROOT_DIRECTORY, name));
assert.ok(!nativeDirectories.some(existsSync), "Move android/ and ios/ away: this deletes them.");

try {
  execFileSync("expo", ["prebuild", "--no-install"], { cwd: ROOT_DIRECTORY, stdio: "inherit" });
  checkAndroidManifest();
  checkInfoPlist();
} finally {
  nativeDirectories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
}
