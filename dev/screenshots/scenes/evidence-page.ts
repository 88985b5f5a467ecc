import { definePageScene } from "@/dev/screenshots/define-page-scene";
import { createApi } from "@/tests/e2e/support/api";

async function createEvidenceUrl(id: string, language: "en" | "bn"): Promise<string> {
  const api = await createApi("north.auditor");
  const params = { path: { id }, query: { language } };
  const { data, error } = await api.GET("/payments/{id}/evidence-link", { params });
  if (error) throw new Error(`No evidence link for bill ${id}: ${error.code}`);
  return data.url;
}

definePageScene("draft", (language) => createEvidenceUrl("demo-bill-boreholes-3", language));
definePageScene("paid-flagged", (language) => createEvidenceUrl("demo-bill-drains-1", language));
definePageScene(
  "updates",
  async (language) => `${await createEvidenceUrl("demo-bill-boreholes-3", language)}#updates`,
);
definePageScene(
  "expired",
  async (language) => `${await createEvidenceUrl("demo-bill-drains-1", language)}-invalid`,
);
