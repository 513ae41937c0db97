/** `askable`: the system's prompt can still be shown. `blocked`: only its settings can allow them. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface LocalNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  link: string;
}

export interface Notifier {
  access(): Promise<NotificationAccess>;
  /** Shows the system's prompt, or its settings once the prompt is used up. */
  requestAccess(): Promise<void>;
  /** Makes these the only pending notifications. */
  replaceAll(notifications: LocalNotification[]): Promise<void>;
  /** Removes the pending ones, and those already shown. */
  clear(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns how to stop. */
  onTap(open: (link: string) => void): () => void;
}
