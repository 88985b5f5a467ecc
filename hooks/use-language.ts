import type { Language } from "@/constants/i18n";
import { selectLanguage, usePreferencesStore } from "@/stores/preferences";

export function useLanguage(): Language {
  return usePreferencesStore(selectLanguage);
}
