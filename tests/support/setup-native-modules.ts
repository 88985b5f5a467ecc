import { notifyManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";

import { resetDevice } from "./device";

configure({ asyncUtilTimeout: 10_000 });

// By default TanStack Query notifies components from a timer, after the step's `act` has ended.
notifyManager.setScheduler(queueMicrotask);

beforeEach(resetDevice);
// The library's own hook yields before it unmounts, which lets timers update the tree outside `act`.
afterEach(cleanupAsync);

jest.mock("@react-native-community/netinfo", () => jest.requireActual("./device").netInfoModule);
jest.mock("expo-location", () => jest.requireActual("./device").locationModule);
jest.mock("expo-image-picker", () => jest.requireActual("./device").imagePickerModule);
jest.mock("expo-image-manipulator", () => jest.requireActual("./device").imageManipulatorModule);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// FlashList renders no row until it has measured a non-empty viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 96 }),
  };
});
