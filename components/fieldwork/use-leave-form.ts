import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/components/ui/Toast";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";

/** Returns the function that closes a form whose submission is in the outbox. */
export function useLeaveForm() {
  const navigation = useNavigation();
  const { submissions } = useStrings();
  const isOnline = useIsOnline();
  return function leaveForm() {
    // Online, the outbox announces the delivery itself.
    if (!isOnline) showToast("success", submissions.saved);
    navigation.goBack();
  };
}
