import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { LANGUAGE_NAMES } from "@/constants/i18n";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useLanguage } from "@/hooks/use-language";
import { useStrings } from "@/hooks/use-strings";
import {
  TEXT_SCALES,
  THEME_PREFERENCES,
  updatePreferences,
  usePreferencesStore,
} from "@/stores/preferences";

function Setting<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.setting}>
      <Text variant="labelStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function PreferencesCard() {
  const { more } = useStrings();
  const { formatPercent } = useFormatter();
  const preferences = usePreferencesStore();
  return (
    <Card style={styles.card}>
      <Setting
        label={more.language}
        options={(["bn", "en"] as const).map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={useLanguage()}
        onChange={(language) => updatePreferences({ language })}
      />
      <Setting
        label={more.theme}
        options={THEME_PREFERENCES.map((value) => ({ value, label: more.themes[value] }))}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <Setting
        label={more.textSize}
        options={TEXT_SCALES.map((value) => ({ value, label: formatPercent(value * 100) }))}
        value={preferences.textScale}
        onChange={(textScale) => updatePreferences({ textScale })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  setting: { gap: SPACING.sm },
});
