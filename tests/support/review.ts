import { fireEvent, screen } from "@testing-library/react-native";

import { addReviewRoutes } from "@/dev/api-server/routes/review";
import { createApiServer } from "@/dev/api-server/server";

export const SUPERVISOR = { role: "supervisor" } as const;
export const AUDITOR = { role: "manager", isReadOnly: true } as const;

export function createReviewServer() {
  const server = createApiServer();
  addReviewRoutes(server.addRoute, server);
  return server;
}

/** Presses the last match, which is the open sheet's button when the screen has one of that name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole("button", { name });
  fireEvent.press(buttons[buttons.length - 1]!);
}
