import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { RADII, SCREEN_MARGIN, SPACING, SPRING } from "@/constants/theme";
import { useOnScreenBlur } from "@/hooks/use-on-screen-blur";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

const SHEET_SPRING = { ...SPRING, overshootClamping: true };

/** A virtualised list needs a fixed height, and the drag gesture for its own scrolling. */
const LIST_MODAL_PROPS = {
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
};

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

// The library's own background and handle are sliders with English labels to a screen reader.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface OpenSheetProps extends PropsWithChildren<SheetProps> {
  isList?: boolean;
}

function OpenSheet({ onClose, title, isList = false, children }: OpenSheetProps) {
  const styles = useStyles();
  const { common } = useStrings();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.lg;
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // A sheet is drawn above every screen, including one that a notification or a link opens.
  useOnScreenBlur(() => !isList && onClose());

  const dialogProps = {
    role: "dialog",
    "aria-modal": true,
    "aria-label": title,
    onAccessibilityEscape: onClose,
  } as const;
  const header = (
    <View style={[styles.header, isList && styles.listHeader]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={common.close} onPress={onClose} />
    </View>
  );

  // The modal ignores a change of its `topInset` or `bottomInset` once it is open. So the content's
  // margin makes the sheet taller by the keyboard's height, and the viewport's ends it above the keys.
  const viewportStyle = { marginBottom: keyboardHeight };
  const contentStyle = { marginBottom: keyboardHeight || insets.bottom };

  return (
    <BottomSheetModal
      {...(isList && { ...LIST_MODAL_PROPS, snapPoints: [maxHeight] })}
      ref={modalRef}
      // An unmounted modal animates out and then reports it, when another sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      maxDynamicContentSize={maxHeight}
      animationConfigs={SHEET_SPRING}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {isList ? (
        <View {...dialogProps} style={[styles.list, viewportStyle]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={viewportStyle}>
          <View {...dialogProps} style={[styles.content, contentStyle]}>
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** A full-height sheet for one `PagedList`. It hides for a screen that a row opens, and returns. */
export function ListSheet(props: PropsWithChildren<SheetProps>) {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <OpenSheet {...props} isList /> : null;
}

/** A bottom sheet sized to its content. Its children are mounted only while it is open. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    pointerEvents: "none",
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 36,
    height: 4,
    margin: 10,
    alignSelf: "center",
    borderRadius: RADII.full,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  list: { flex: 1 },
  listHeader: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
}));
