import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useProfileRefresh } from "@/hooks/queries/account";
import { useCurrentUser, useIsSessionExpired } from "@/stores/session";

/** Keeps the signed-in user current, and opens Sign In when their session expires. */
export function SessionWatcher() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isExpired = useIsSessionExpired();
  const lastUserRef = useRef(user);
  useProfileRefresh();

  useEffect(() => {
    lastUserRef.current = user ?? lastUserRef.current;
  }, [user]);

  useEffect(() => {
    if (!isExpired) return;
    const { username, email } = lastUserRef.current ?? {};
    // The role change resets the stack in this same commit, and would discard a screen pushed now.
    const timer = setTimeout(() =>
      navigation.navigate("SignIn", username ? { username } : { email }),
    );
    return () => clearTimeout(timer);
  }, [isExpired, navigation]);

  return null;
}
