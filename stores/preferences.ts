import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { DICTIONARIES, type Language, type Strings } from "@/constants/i18n";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const TEXT_SCALES = [1, 1.25, 1.5] as const;

export interface Preferences {
  /** Null until the user chooses; the phone's language applies until then. */
  language: Language | null;
  theme: (typeof THEME_PREFERENCES)[number];
  textScale: (typeof TEXT_SCALES)[number];
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, theme: "system", textScale: 1 }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

/** Reads the stored preferences. An unreadable record leaves the defaults and does not reject. */
export async function loadPreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
}

// Read once: every text element selects the language, and `getLocales` is a native call.
const deviceLanguage: Language = getLocales()[0].languageCode === "bn" ? "bn" : "en";

export function selectLanguage(preferences: Preferences): Language {
  return preferences.language ?? deviceLanguage;
}

/** The dictionary for code outside React. A background task awaits `loadPreferences` first. */
export function getStrings(): Strings {
  return DICTIONARIES[selectLanguage(usePreferencesStore.getState())];
}
