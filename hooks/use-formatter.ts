import { useLanguage } from "@/hooks/use-language";
import { createFormatter, type Formatter } from "@/utils/format";

const FORMATTERS = { en: createFormatter("en"), bn: createFormatter("bn") };

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
