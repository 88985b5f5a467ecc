import { DICTIONARIES, type Strings } from "@/constants/i18n";
import { useLanguage } from "@/hooks/use-language";

export function useStrings(): Strings {
  return DICTIONARIES[useLanguage()];
}
