import { useStore } from "zustand";

import { useServices } from "@/context/AppProvider";
import type { Schemas } from "@/types/api";

const NO_ASSETS: Schemas["Asset"][] = [];

/** The agency's assets around the user's tasks, as stored on the phone. Citizens have none. */
export function useAssetRegister() {
  const snapshot = useStore(useServices().offlineDataset.registerStore);
  return { assets: snapshot?.data.assets ?? NO_ASSETS, updatedAt: snapshot?.updatedAt ?? null };
}
