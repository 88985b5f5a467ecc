import { useNavigation } from "@react-navigation/native";

import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useAdapters } from "@/context/AppProvider";
import type { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";

/** Takes the feed's place until there is a location or a chosen area. */
export function LocationPrompt({ location }: { location: ReturnType<typeof useLocation> }) {
  const navigation = useNavigation();
  const { common, feed, states } = useStrings();
  const { system } = useAdapters();
  const chooseArea = { label: feed.chooseArea, onPress: () => navigation.navigate("ChooseArea") };
  const allowLocation = {
    label: feed.allowLocation,
    onPress: () => void location.requestPermission(),
  };

  if (location.permission === null || location.isLocating || location.fix) return <RowsSkeleton />;
  if (location.permission === "undetermined") {
    return (
      <StateView
        icon="crosshairs-gps"
        title={feed.askLocationTitle}
        message={feed.askLocationMessage}
        action={allowLocation}
        secondaryAction={chooseArea}
      />
    );
  }

  const secondaryAction = {
    granted: { label: common.retry, onPress: () => void location.refresh() },
    denied: allowLocation,
    blocked: { label: states.openSettings, onPress: () => void system.openSettings() },
  }[location.permission];
  const isGranted = location.permission === "granted";
  return (
    <StateView
      icon="map-search-outline"
      title={feed.noLocationTitle}
      message={isGranted ? feed.locationUnavailableMessage : feed.locationDeniedMessage}
      action={chooseArea}
      secondaryAction={secondaryAction}
    />
  );
}
