import { useState, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { View, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { createThemedStyles } from "@/hooks/use-theme";

export interface ScrollContentProps extends PropsWithChildren, Pick<ScrollViewProps, "onScroll"> {
  /** Fixed under the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content with screen margins that keeps the focused field visible. */
export function ScrollContent({
  footer,
  onRefresh,
  hasFloatingButton = false,
  scrollRef,
  onScroll,
  children,
}: ScrollContentProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
