export type NotificationRequest = { forDate: string; triggerAt: Date; title: string; body: string };

export interface NotificationScheduler {
  /** Shows no prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the pending notification, so at most one exists. Returns the notification's ID. */
  schedule(request: NotificationRequest): Promise<string>;
  /** Cancels the pending notification, if there is one. */
  cancel(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the function that removes `listener`. */
  addOpenListener(listener: (forDate: string) => void): () => void;
}
