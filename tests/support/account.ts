import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./press-button";

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitPassword(username: string, password = "password") {
  fireEvent.press(await screen.findByRole("radio", { name: "Agency staff" }));
  await fillField("Username", username);
  await fillField("Password", password);
  await pressButton("Sign in");
}
