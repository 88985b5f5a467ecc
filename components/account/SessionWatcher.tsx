import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useProfileRefresh } from "@/hooks/queries/account";
import { useExpiredLogin } from "@/stores/session";

/** Keeps the signed-in user current, and opens Sign In when their session has expired. */
export function SessionWatcher() {
  const navigation = useNavigation();
  const expiredLogin = useExpiredLogin();
  useProfileRefresh();

  useEffect(() => {
    if (!expiredLogin) return;
    // The role change resets the stack in this same commit, and would discard a screen pushed now.
    const timer = setTimeout(() => navigation.navigate("SignIn", expiredLogin));
    return () => clearTimeout(timer);
  }, [expiredLogin, navigation]);

  return null;
}
