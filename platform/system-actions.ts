export interface SystemActions {
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Opens the system share sheet. */
  share(content: { message: string; url: string }): Promise<void>;
}
