import { Button, type Action } from "@/components/ui/Button";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { createThemedStyles } from "@/hooks/use-theme";

const BUTTON_HEIGHT = 56;

/** Extra bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + SPACING.md;

/** The screen's main action. Render it last inside `Screen`. */
export function FloatingButton({ icon = "plus", ...action }: Action) {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.md;
  return <Button {...action} icon={icon} style={[styles.button, { bottom }]} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: "absolute",
    right: SCREEN_MARGIN,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.full,
    boxShadow: shadows.floating,
  },
}));
