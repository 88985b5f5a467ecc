import { test, type Page } from "@playwright/test";

import accounts from "@/dev/accounts.json";
import { captureVariant } from "@/dev/screenshots/define-scene";
import { SELECTED_VARIANTS } from "@/dev/screenshots/variants";
import { TEST_API_URL } from "@/dev/scripts/test-stack";
import { PHONE_SIZES } from "@/tests/e2e/support/phone";

const DESKTOP_SIZE = { width: 1180, height: 820 };
/** The back office is in English, so `dark-bangla` shows only its dark theme. */
const VARIANT_NAMES = ["light", "small", "dark-bangla"];

const VALID_ASSETS = `externalRef,name,type,lat,lng,condition,owner
NCW-A-901,Bus stand tubewell,tubewell,23.7931,90.4085,good,Ward 19
NCW-A-902,বাজারের পাম্প,pump,23.7962,90.4036,fair,Ward 19
NCW-A-903,Ferry ghat latrine,latrine,22.3569,91.7832,,Ward 20`;
const INVALID_ASSETS = `externalRef,name,type,lat,lng
NCW-A-901,Bus stand tubewell,well,23.7931,90.4085
NCW-A-902,,pump,north,90.4036`;

interface SceneOptions {
  /** Null stays logged out. */
  username?: string | null;
  reachState?: (page: Page) => Promise<unknown>;
}

async function logIn(page: Page, username: string): Promise<void> {
  const account = accounts.find((candidate) => candidate.username === username);
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Password").fill(account?.password ?? "");
  await page.getByRole("button", { name: "Log in" }).click();
}

function defineAdminScene(name: string, path: string, options: SceneOptions = {}): void {
  const { username = "north.manager", reachState } = options;
  test(name, async ({ page }, testInfo) => {
    await page.goto(`${TEST_API_URL}/admin/${path}`);
    if (username) await logIn(page, username);
    await reachState?.(page);
    await page.waitForLoadState("networkidle");
    for (const variant of SELECTED_VARIANTS.filter((item) => VARIANT_NAMES.includes(item.name))) {
      const { width, height } = variant.size === "small" ? PHONE_SIZES.small : DESKTOP_SIZE;
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme: variant.theme });
      await captureVariant(page, testInfo, variant);
    }
  });
}

const pressButton = (name: string) => (page: Page) =>
  page.getByRole("button", { name, exact: true }).click();

const openFirstRow = (page: Page) => page.locator("#result_list tbody a").first().click();

const previewImport = (content: string) => async (page: Page) => {
  const file = { name: "assets.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await page.getByLabel("Choose a file").setInputFiles(file);
  await pressButton("Preview")(page);
};

const printLabels = (action: string) => async (page: Page) => {
  await page.getByLabel("Select all objects on this page").check();
  await page.getByLabel("Action:").selectOption(action);
  await pressButton("Go")(page);
};

const LIST_PATHS = {
  users: "accounts/user/",
  projects: "projects/project/",
  contracts: "projects/contract/",
  assets: "assets/asset/",
  "survey-templates": "fieldwork/surveytemplate/",
  updates: "fieldwork/fieldupdate/",
  reports: "reports/publicreport/",
  bills: "billing/paymentrecord/",
  history: "history/historyentry/",
};

defineAdminScene("log-in", "", { username: null });
defineAdminScene("index", "");
for (const [name, path] of Object.entries(LIST_PATHS)) {
  defineAdminScene(name, path);
  defineAdminScene(`${name}-record`, path, { reachState: openFirstRow });
}
defineAdminScene("list-empty", "integrations/apikey/");
defineAdminScene("list-no-match", "projects/project/?q=Flyover");
defineAdminScene("form-errors", "projects/site/add/", { reachState: pressButton("Save") });
defineAdminScene("auditor-record", LIST_PATHS.contracts, {
  username: "north.auditor",
  reachState: openFirstRow,
});
defineAdminScene("denied", "import/", { username: "north.auditor" });
defineAdminScene("not-found", "import/roads/");
defineAdminScene("import", "import/assets/");
defineAdminScene("import-preview", "import/assets/", { reachState: previewImport(VALID_ASSETS) });
defineAdminScene("import-errors", "import/assets/", { reachState: previewImport(INVALID_ASSETS) });
defineAdminScene("export", "export/");
defineAdminScene("labels", LIST_PATHS.assets, {
  reachState: printLabels("Print labels in Bangla"),
});
