import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useCallback, useRef } from "react";

import { useAssetLookup } from "@/hooks/queries/assets";
import { toAssetCode } from "@/utils/asset-matching";

/** A phone without a vibration motor rejects; the screen shows the result anyway. */
function playHaptic(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => undefined);
}

/** Looks up one code at a time and opens its asset. Further codes are ignored until `reset`. */
export function useCodeScan() {
  const navigation = useNavigation();
  const { mutate, reset: resetLookup, isPending, error, variables: code } = useAssetLookup();
  // A ref, because the camera can deliver several frames before the next render.
  const isBusyRef = useRef(false);

  const reset = useCallback(() => {
    isBusyRef.current = false;
    resetLookup();
  }, [resetLookup]);

  // Leaving the screen also drops a pending lookup, which must not open its asset later.
  useFocusEffect(useCallback(() => reset, [reset]));

  function submitCode(content: string) {
    const nextCode = toAssetCode(content);
    if (isBusyRef.current || nextCode === "") return;
    isBusyRef.current = true;
    mutate(nextCode, {
      onSuccess(asset) {
        playHaptic(NotificationFeedbackType.Success);
        navigation.navigate("AssetDetail", { assetId: asset.id });
      },
      onError: () => playHaptic(NotificationFeedbackType.Warning),
    });
  }

  const failure = error && code ? { error, code } : null;
  return { submitCode, reset, isLookingUp: isPending, failure };
}
