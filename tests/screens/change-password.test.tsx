import { screen } from "@testing-library/react-native";

import { HttpError } from "@/dev/api-server/http";
import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { fillField } from "@/tests/support/account";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";

async function submitChange(server: ApiServer, repeatedPassword = "monsoon culvert") {
  const app = await renderApp({ server, user: {}, route: { name: "ChangePassword" } });
  await fillField("Current password", "password");
  await fillField("New password", "monsoon culvert");
  await fillField("New password again", repeatedPassword);
  await pressButton("Save new password");
  return app;
}

test("keeps this phone signed in with the new tokens", async () => {
  const server = createApiServer();
  server.addRoute("POST", "/auth/password", ({ user }) => server.addUser({ ...user }));

  const { services } = await submitChange(server);

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect((await services.session.getCredentials())?.refresh).toBe("refresh-2");
});

test("shows the server's refusal at its field", async () => {
  const server = createApiServer();
  server.addRoute("POST", "/auth/password", () => {
    throw new HttpError(400, "incorrect_password", { currentPassword: ["incorrect_password"] });
  });

  await submitChange(server);

  expect(await screen.findByHintText("That is not your current password.")).toHaveAccessibleName(
    "Current password",
  );
});

test("refuses two different new passwords", async () => {
  await submitChange(createApiServer(), "monsoon culverts");

  expect(await screen.findByText("The two new passwords are not the same.")).toBeOnTheScreen();
});
