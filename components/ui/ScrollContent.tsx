import { useState, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { Footer } from "@/components/ui/Footer";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useRefreshControl } from "@/hooks/use-refresh-control";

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
          <Footer
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
