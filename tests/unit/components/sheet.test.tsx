import { NavigationContainer } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Sheet } from "@/components/ui/Sheet";

test("a sheet's content grows by the keyboard's height, which lifts the sheet", async () => {
  jest.mocked(useKeyboardState).mockReturnValue(300);

  render(<Sheet isOpen title="Reason" onClose={jest.fn()} />, { wrapper: NavigationContainer });

  expect(await screen.findByLabelText("Reason")).toHaveStyle({ marginBottom: 300 });
});
