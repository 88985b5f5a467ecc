import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

/** Words that a person wrote, such as a note or a review comment. */
export function Quote({ text, numberOfLines }: { text: string; numberOfLines?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="label" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    paddingLeft: SPACING.md,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
  },
}));
