export interface SystemActions {
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Opens a page of the server in the phone's browser. */
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. */
  share(content: { message: string; url: string }): Promise<void>;
}
