import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

type Listener = Parameters<typeof AppState.addEventListener>[1];

const listeners = new Set<Listener>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function resumeApp(): Promise<void> {
  return act(async () => listeners.forEach((listener) => listener("active")));
}
