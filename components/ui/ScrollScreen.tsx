import { Screen, type ScreenFrameProps } from "@/components/ui/Screen";
import { ScrollContent, type ScrollContentProps } from "@/components/ui/ScrollContent";

/** A scrolling screen. With `footer` it is a form whose action stays above the keyboard. */
export function ScrollScreen({
  title,
  headerTrailing,
  ...contentProps
}: ScreenFrameProps & ScrollContentProps) {
  return (
    <Screen title={title} headerTrailing={headerTrailing}>
      <ScrollContent {...contentProps} />
    </Screen>
  );
}
