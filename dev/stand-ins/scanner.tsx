import { useEffect } from "react";
import { View } from "react-native";

import type { Scanner, ScannerViewProps } from "@/platform/scanner";

import { createPermissionStandIn, type PermissionStandIn } from "./permission";

export interface ScannerStandIn extends Scanner {
  permission: PermissionStandIn;
  isActive(): boolean;
  /** Delivers one frame that holds `content` to each active scanner view. */
  scan(content: string): void;
}

export function createScannerStandIn(): ScannerStandIn {
  const listeners = new Set<ScannerViewProps["onScan"]>();

  function ScannerView({ isActive, isTorchOn, onScan, style }: ScannerViewProps) {
    useEffect(() => {
      if (!isActive) return;
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [isActive, onScan]);
    const backgroundColor = isTorchOn ? "#444" : "#000";
    return <View testID="scanner-view" style={[{ backgroundColor }, style]} />;
  }

  return {
    View: ScannerView,
    permission: createPermissionStandIn("granted"),
    isActive: () => listeners.size > 0,
    scan: (content) => [...listeners].forEach((listener) => listener(content)),
  };
}
