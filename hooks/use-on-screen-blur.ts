import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";

/**
 * Calls `callback` when another screen covers this one. It does nothing inside a sheet's portal,
 * which belongs to no screen.
 */
export function useOnScreenBlur(callback: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(callback);
  useEffect(() => navigation?.addListener("blur", () => handleBlur()), [navigation]);
}
