import { useNavigation } from "@react-navigation/native";

import type { Action } from "@/components/ui/Button";
import { StateView, type StateViewProps } from "@/components/ui/StateView";
import { useAdapters } from "@/context/AppProvider";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { getErrorMessage } from "@/utils/error-message";

function useBackAction(): Action | undefined {
  const navigation = useNavigation();
  const { states } = useStrings();
  if (!navigation.canGoBack()) return undefined;
  return { label: states.goBack, onPress: () => navigation.goBack() };
}

export function NoMatchState({ onClearFilters }: { onClearFilters: () => void }) {
  const { states } = useStrings();
  return (
    <StateView
      icon="filter-off-outline"
      tone="grey"
      title={states.noMatchTitle}
      message={states.noMatchMessage}
      action={{ label: states.clearFilters, onPress: onClearFilters }}
    />
  );
}

/** A failed load. While the phone is offline it says so instead. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const strings = useStrings();
  const { common, states } = strings;
  const isOnline = useIsOnline();
  return (
    <StateView
      icon={isOnline ? "alert-circle-outline" : "cloud-off-outline"}
      tone={isOnline ? "red" : "grey"}
      title={isOnline ? states.errorTitle : states.offlineTitle}
      message={isOnline ? getErrorMessage(error, strings) : states.offlineMessage}
      action={{ label: common.retry, icon: "refresh", onPress: onRetry }}
    />
  );
}

export function AccessDeniedState() {
  const { states } = useStrings();
  return (
    <StateView
      icon="lock-outline"
      tone="red"
      title={states.accessDeniedTitle}
      message={states.accessDeniedMessage}
      action={useBackAction()}
    />
  );
}

export function NotFoundState() {
  const { states } = useStrings();
  return (
    <StateView
      icon="file-search-outline"
      tone="grey"
      title={states.notFoundTitle}
      message={states.notFoundMessage}
      action={useBackAction()}
    />
  );
}

export function PermissionDeniedState(props: Omit<StateViewProps, "action">) {
  const { states } = useStrings();
  const { system } = useAdapters();
  return (
    <StateView
      {...props}
      action={{
        label: states.openSettings,
        icon: "cog",
        onPress: () => void system.openSettings(),
      }}
    />
  );
}
