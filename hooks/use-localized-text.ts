import { useLanguage } from "@/hooks/use-language";

/** Picks between the two forms of a name that an agency entered. The Bangla form is optional. */
export function useLocalizedText() {
  const language = useLanguage();
  return (text: string, banglaText?: string | null) => (language === "bn" && banglaText) || text;
}
