import type { ComponentType } from "react";

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. Android's dialog follows the phone's language instead. */
  locale: string;
  isDark: boolean;
  accentColor: string;
  /** Names the button under the iOS calendar. */
  confirmLabel: string;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** Mount it to open it: a dialog on Android, an inline calendar on iOS. Unmount it on either callback. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
