import { useState } from "react";

import type { Pin } from "@/utils/map-pins";

const EMPTY_SELECTION = { pins: [], index: 0, filterKey: "" };

export type PinSelection = ReturnType<typeof usePinSelection>;

/** The pins at the tapped location and the one in preview. A new `filterKey` clears them. */
export function usePinSelection(filterKey: string) {
  const [selection, setSelection] = useState<{ pins: Pin[]; index: number; filterKey: string }>(
    EMPTY_SELECTION,
  );
  const { pins, index } = selection;
  if (pins.length > 0 && selection.filterKey !== filterKey) setSelection(EMPTY_SELECTION);

  return {
    pin: pins.at(index),
    index,
    pinCount: pins.length,
    selectPins: (nextPins: Pin[]) => setSelection({ pins: nextPins, index: 0, filterKey }),
    moveBy: (step: 1 | -1) =>
      setSelection({ ...selection, index: (index + step + pins.length) % pins.length }),
  };
}
