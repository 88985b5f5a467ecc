import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";
import { getErrorMessage } from "@/utils/error-message";

/** Explains a failed action, such as a mutation's `error`. Renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }) {
  const strings = useStrings();
  const message = error ? getErrorMessage(error, strings) : null;

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return <Notice tone="red" icon="alert-circle" title={message} />;
}
