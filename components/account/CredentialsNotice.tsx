import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { ApiError } from "@/services/api/api-error";

/** Says why a form of credentials cannot be sent or was refused. */
export function CredentialsNotice({ error }: { error: unknown }) {
  const { signIn, states } = useStrings();
  if (!useIsOnline()) {
    return <Notice icon="wifi-off" title={states.offlineTitle} message={signIn.offlineMessage} />;
  }
  if (error instanceof ApiError && error.retryAfterMs > 0) {
    const message = signIn.formatRetryDelay(Math.ceil(error.retryAfterMs / 60_000));
    return <Notice tone="red" icon="timer-sand" title={signIn.throttledTitle} message={message} />;
  }
  return <ErrorNotice error={error} />;
}
