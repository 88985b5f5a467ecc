import { bn } from "@/constants/i18n/bn";
import { en, type Strings } from "@/constants/i18n/en";

export type { Strings };
export type Language = "en" | "bn";

export const DICTIONARIES: Record<Language, Strings> = { en, bn };

/** Each language is named in its own script, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", bn: "বাংলা" };
