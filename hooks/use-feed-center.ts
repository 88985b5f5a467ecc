import { useEffect } from "react";

import { useLocation } from "@/hooks/use-location";
import { useFeedAreaStore } from "@/stores/feed-area";
import { calculateDistanceM } from "@/utils/distance";

/** GPS jitter below this distance does not reload the feed. */
const MIN_MOVEMENT_M = 30;

/** `center` is null until there is a chosen area or a permitted location. */
export function useFeedCenter() {
  const location = useLocation({ promptsOnMount: true });
  const { lastLocation, chosenCenter } = useFeedAreaStore();
  const { fix, permission } = location;

  useEffect(() => {
    if (permission === null) return;
    const storedLocation = useFeedAreaStore.getState().lastLocation;
    if (permission !== "granted") {
      if (storedLocation) useFeedAreaStore.setState({ lastLocation: null });
    } else if (
      fix &&
      (!storedLocation || calculateDistanceM(storedLocation, fix) > MIN_MOVEMENT_M)
    ) {
      useFeedAreaStore.setState({ lastLocation: { lat: fix.lat, lng: fix.lng } });
    }
  }, [fix, permission]);

  return { center: chosenCenter ?? lastLocation, isChosen: chosenCenter !== null, location };
}
