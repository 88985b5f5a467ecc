import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Input } from "@/components/ui/Input";
import { MAX_SEARCH_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { common } = useStrings();
  const { colors } = useTheme();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color={colors.textMuted} />
        </View>
      }
      trailing={
        inputProps.value !== "" && (
          <IconButton
            variant="plain"
            icon="close"
            label={common.clearSearch}
            onPress={() => inputProps.onChangeText("")}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: SPACING.md } });
