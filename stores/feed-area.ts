import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Coordinates } from "@/platform/map-view";

interface FeedArea {
  /** The phone's last location, kept so that a cold start does not wait for GPS. */
  lastLocation: Coordinates | null;
  /** An area chosen on the map. It takes precedence over the phone's location. */
  chosenCenter: Coordinates | null;
}

export const useFeedAreaStore = create<FeedArea>()(
  persist((): FeedArea => ({ lastLocation: null, chosenCenter: null }), {
    name: "feed-area",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadFeedArea(): Promise<void> {
  await useFeedAreaStore.persist.rehydrate();
}
