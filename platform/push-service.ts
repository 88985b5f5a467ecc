export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The deep link of the record that the message is about. */
  url: string;
}

/** A background task stays alive until the returned promise settles. */
export type PushListener = (message: PushMessage) => void | Promise<void>;

export interface PushService {
  /** Resolves to the push token, or to null when registration is refused. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: PushListener): () => void;
}
