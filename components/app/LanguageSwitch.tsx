import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { LANGUAGE_NAMES } from "@/constants/i18n";
import { MIN_TOUCH_SIZE, ON_BRAND_HIGHLIGHT, RADII, SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { updatePreferences } from "@/stores/preferences";

/** Sits on the brand header, and names the other language in that language. */
export function LanguageSwitch() {
  const language = useLanguage() === "en" ? "bn" : "en";
  return (
    <Touchable style={styles.button} onPress={() => updatePreferences({ language })}>
      <Text variant="captionStrong" color="onBrand">
        {LANGUAGE_NAMES[language]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: ON_BRAND_HIGHLIGHT,
  },
});
