export interface BackgroundTask {
  /** Sets the periodic job. Call it at module scope: the system runs it with no React tree. */
  define(job: () => Promise<void>): void;
  /** Asks the system to run the job about every 15 minutes while the app is not in use. */
  schedule(): Promise<void>;
}
