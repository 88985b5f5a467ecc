import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Permission } from "./permission";

export interface ScannerViewProps {
  /** The camera is released while this is false. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so the caller must deduplicate. */
  onScan: (content: string) => void;
  /** Called when the camera cannot start. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  View: ComponentType<ScannerViewProps>;
  permission: Permission;
}
