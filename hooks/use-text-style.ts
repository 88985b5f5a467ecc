import {
  LINE_HEIGHT_RATIOS,
  MAX_TEXT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { usePreferencesStore } from "@/stores/preferences";

/** Font metrics for `variant` under the text size setting. Users' text can be Bangla in any language. */
export function useTextStyle(variant: TextVariant, hasBanglaText = false) {
  const textScale = usePreferencesStore((preferences) => preferences.textScale);
  const language = useLanguage();
  const baseSize = TYPOGRAPHY[variant].fontSize;
  // Headings gain no more than body text does, as in Android's non-linear font scaling.
  const fontSize = baseSize + Math.min(baseSize, TYPOGRAPHY.body.fontSize) * (textScale - 1);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIOS[hasBanglaText ? "bn" : language]);
  return {
    font: { fontSize, lineHeight, fontWeight: TYPOGRAPHY[variant].fontWeight },
    maxFontSizeMultiplier: MAX_TEXT_SCALE / textScale,
  };
}
