import { CameraView } from "expo-camera";
import { View } from "react-native";

import type { ScannerViewProps } from "@/platform/scanner";

export function NativeScannerView({
  isActive,
  isTorchOn,
  onScan,
  onError,
  style,
}: ScannerViewProps) {
  // CameraView's `active` prop is iOS-only; unmounting releases the camera on Android too.
  if (!isActive) return <View style={style} />;
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
