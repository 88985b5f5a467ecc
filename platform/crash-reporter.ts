/** Receives traces and the role, and nothing that identifies a person. Never throws. */
export interface CrashReporter {
  recordError(error: Error): void;
  setRole(role: string): void;
}
