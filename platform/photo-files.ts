/** Durable photos, addressed by file name because the iOS container path changes on update. */
export interface PhotoFiles {
  /** Moves `sourceUri` into durable storage. Rejects when storage is full. */
  save(sourceUri: string, fileName: string): Promise<void>;
  /** Returns a URI for display or upload. It must not be persisted. */
  getUri(fileName: string): string;
  exists(fileName: string): Promise<boolean>;
  /** Resolves to the name of every stored photo. */
  list(): Promise<string[]>;
  /** Does nothing when the file is absent. */
  delete(fileName: string): Promise<void>;
}
