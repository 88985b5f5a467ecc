import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the last match, which is the open sheet's button when the screen has one of that name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons[buttons.length - 1]!));
}
