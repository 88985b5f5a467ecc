import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Notice } from "@/components/ui/Notice";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING, type Tone } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { getStrings } from "@/stores/preferences";
import { getErrorMessage } from "@/utils/error-message";

type ToastType = "success" | "error" | "info";

export function showToast(type: ToastType, title: string, message?: string): void {
  Toast.show({ type, text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility(title);
}

export function showErrorToast(error: unknown): void {
  showToast("error", getErrorMessage(error, getStrings()));
}

interface ToastCardProps extends Pick<ToastConfigParams<unknown>, "text1" | "text2" | "isVisible"> {
  tone: Tone;
  icon: IconName;
}

function ToastCard({ tone, icon, text1, text2, isVisible }: ToastCardProps) {
  const styles = useStyles();
  if (!text1) return null;
  return (
    <View aria-hidden={!isVisible} style={styles.frame}>
      <View style={styles.card}>
        <Notice tone={tone} icon={icon} title={text1} message={text2 || undefined} />
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (params) => <ToastCard {...params} tone="green" icon="check-circle" />,
  error: (params) => <ToastCard {...params} tone="red" icon="alert-circle" />,
  info: (params) => <ToastCard {...params} tone="blue" icon="information" />,
} satisfies ToastConfig;

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Under the header, so that the back button stays reachable.
  return <Toast config={TOAST_CONFIG} topOffset={top + MIN_TOUCH_SIZE + SPACING.md} />;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  frame: { alignSelf: "stretch", paddingHorizontal: SCREEN_MARGIN },
  card: { borderRadius: RADII.card, boxShadow: shadows.floating },
}));
