import type { Permission } from "./permission";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface LocalNotifications {
  permission: Permission;
  /** Creates or renames the Android channel. Call it before `permission.request` and `show`. */
  configureChannel(name: string): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  onTap(listener: (url: string) => void): () => void;
}
