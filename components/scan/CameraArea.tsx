import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { Viewfinder } from "@/components/scan/Viewfinder";
import { Skeleton } from "@/components/ui/Skeleton";
import { PermissionDeniedState } from "@/components/ui/states";
import { StateView } from "@/components/ui/StateView";
import { useAdapters } from "@/context/AppProvider";
import { usePermission } from "@/hooks/use-permission";
import { useStrings } from "@/hooks/use-strings";

/** The viewfinder, or the reason why the camera is unavailable. */
export function CameraArea({ onScan }: { onScan: (content: string) => void }) {
  const { common, scan } = useStrings();
  const isFocused = useIsFocused();
  const permission = usePermission(useAdapters().scanner.permission);
  const [hasCameraError, setHasCameraError] = useState(false);
  const allowCamera = { label: scan.allowCamera, onPress: () => void permission.request() };

  if (permission.state === null) return <Skeleton height={320} />;
  if (permission.state === "undetermined") {
    return (
      <StateView
        icon="qrcode-scan"
        title={scan.askTitle}
        message={scan.askMessage}
        action={allowCamera}
      />
    );
  }
  if (permission.state !== "granted") {
    return (
      <PermissionDeniedState
        icon="camera-off-outline"
        title={scan.deniedTitle}
        message={scan.deniedMessage}
        secondaryAction={permission.state === "denied" ? allowCamera : undefined}
      />
    );
  }
  if (hasCameraError) {
    return (
      <StateView
        icon="camera-off-outline"
        tone="red"
        title={scan.cameraErrorTitle}
        message={scan.cameraErrorMessage}
        action={{ label: common.retry, icon: "refresh", onPress: () => setHasCameraError(false) }}
      />
    );
  }
  return (
    <Viewfinder isActive={isFocused} onScan={onScan} onError={() => setHasCameraError(true)} />
  );
}
