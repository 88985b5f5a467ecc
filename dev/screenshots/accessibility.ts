import type { Page } from "@playwright/test";
import axe from "axe-core";

/** These rules concern documents and keyboards, which the phone app does not have. */
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "aria-hidden-focus", "html-has-lang"];

/** Returns one line for each element with a serious or critical violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const options: axe.RunOptions = {
    runOnly: ["wcag2a", "wcag2aa", "wcag21a"],
    resultTypes: ["violations"],
    rules: Object.fromEntries(BROWSER_ONLY_RULES.map((id) => [id, { enabled: false }])),
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const element = html.replaceAll(/ (class|style)="[^"]*"/g, "").slice(0, 160);
        return `${id}: ${[...any, ...all, ...none][0]?.message} ${element}`;
      }),
    );
}
