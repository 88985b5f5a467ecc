import { View } from "react-native";

import { Field, useInputStyles, type FieldProps } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";

interface PickerFieldProps extends FieldProps {
  valueLabel?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows a chosen value and opens a picker. */
export function PickerField({ valueLabel, icon, onPress, ...fieldProps }: PickerFieldProps) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const { common } = useStrings();
  const visibleText = valueLabel ?? common.choose;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${visibleText}`}
        onPress={onPress}
        style={[styles.frame, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text color={valueLabel ? "text" : "textMuted"} style={styles.content}>
          {visibleText}
        </Text>
        <View style={styles.icon}>
          <Icon name={icon} color={colors.textMuted} />
        </View>
      </Touchable>
    </Field>
  );
}
