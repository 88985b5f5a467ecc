import { useWindowDimensions } from "react-native";

import { usePreferencesStore } from "@/stores/preferences";

/** The phone's font scale times the app's text size, for widths that must grow with their text. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return fontScale * usePreferencesStore((preferences) => preferences.textScale);
}
