import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

/** Scrolls a form to a field. Each field's wrapper must be a direct child of the scroll view. */
export function useFieldScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsets = useRef(new Map<string, number>());
  const animated = !useReducedMotion();

  function recordOffset(name: string, { nativeEvent }: LayoutChangeEvent) {
    offsets.current.set(name, nativeEvent.layout.y);
  }

  /** Scrolls to whichever of `names` is highest on the screen. */
  function scrollToFirst(names: string[]) {
    const y = Math.min(...names.map((name) => offsets.current.get(name) ?? 0));
    scrollRef.current?.scrollTo({ y, animated });
  }

  return { scrollRef, recordOffset, scrollToFirst };
}
