import type { Api } from "@/services/api/client";

export interface OutboxRequest<Payload> {
  id: string;
  payload: Payload;
  /** In the order of the item's `localPhotoPaths`. */
  photoUrls: string[];
  /** Maps each local photo path to its URL. */
  photoUrlsByPath: Record<string, string>;
}

/** What differs between kinds of submission. `api` sends as the item's owner. */
export interface OutboxKind<Payload> {
  /** Must build the same body on every call, or the server answers a retry with 409. */
  createRecord(api: Api, request: OutboxRequest<Payload>): Promise<{ id: string }>;
  /** Rejects with 404 when the record has not arrived. */
  fetchRecord(api: Api, id: string): Promise<{ id: string }>;
}
