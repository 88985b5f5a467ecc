import { fireEvent } from "@testing-library/react-native";

/** The sizes that the mock of FlashList's `measureLayout` reports. */
const VIEWPORT = { width: 390, height: 844 };
const ROW_HEIGHT = 96;

/** Scrolls the virtualised list that contains `row` until `rowIndex` is at the top. */
export function scrollList(row: Parameters<typeof fireEvent.scroll>[0], rowIndex: number): void {
  const y = rowIndex * ROW_HEIGHT;
  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...VIEWPORT, height: y + VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
}
