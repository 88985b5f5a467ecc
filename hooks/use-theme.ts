import { StyleSheet, useColorScheme } from "react-native";

import { darkTheme, lightTheme, type Theme } from "@/constants/theme";
import { usePreferencesStore } from "@/stores/preferences";

export function useTheme(): Theme {
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  return scheme === "dark" ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
