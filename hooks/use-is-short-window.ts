import { useWindowDimensions } from "react-native";

const MIN_FULL_LAYOUT_HEIGHT = 700;

/** True where full-size decoration would push a screen's controls behind its footer or tab bar. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
