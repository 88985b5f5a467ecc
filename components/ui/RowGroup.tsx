import { Children, createContext, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

interface RowSlotProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** True inside a shared card, where a row draws no corners of its own. */
export const IsInRowSlotContext = createContext(false);

/** One row's part of a shared card. Virtualised lists have no common parent to round. */
export function RowSlot({ isFirst, isLast, children }: RowSlotProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slot, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      <IsInRowSlotContext value>{children}</IsInRowSlotContext>
    </View>
  );
}

/** Joins a short, fixed set of rows into one card. Paged data uses `PagedList`. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowSlot key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowSlot>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  slot: { overflow: "hidden", backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: shadows.card,
  },
}));
