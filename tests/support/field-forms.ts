import { screen, waitFor } from "@testing-library/react-native";

import { type ApiServer } from "@/dev/api-server/server";
import { renderWithTask } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";

const STAMP_PATTERN = /^23\.\d{5}, 90\.\d{5} · ±\d+ m$/;

export async function takePhoto() {
  await pressButton(/^Take photo/);
  await screen.findByText(STAMP_PATTERN);
}

export async function getSentBody(server: ApiServer, endpoint: string, index = 0) {
  await waitFor(() => expect(server.getRequests(endpoint).length).toBeGreaterThan(index));
  return server.getRequests(endpoint)[index]?.body as Record<string, unknown>;
}

export async function editFailedItem(app: Awaited<ReturnType<typeof renderWithTask>>) {
  await app.openScreen({ name: "Outbox" });
  await pressButton("Edit");
}
