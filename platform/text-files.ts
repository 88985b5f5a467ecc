/** Files for data that is too large for AsyncStorage, which is reserved for the outbox. */
export interface TextFiles {
  /** Resolves to null when the file is absent. */
  read(fileName: string): Promise<string | null>;
  write(fileName: string, content: string): Promise<void>;
  /** Does nothing when the file is absent. */
  delete(fileName: string): Promise<void>;
}
