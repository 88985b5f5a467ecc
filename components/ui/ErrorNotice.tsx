import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";
import { getErrorMessage } from "@/utils/error-message";

/** Explains a failed action, such as a mutation's `error`. Renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }) {
  const strings = useStrings();
  if (!error) return null;
  return <Notice tone="red" icon="alert-circle" title={getErrorMessage(error, strings)} />;
}
