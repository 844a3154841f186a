export interface InsightPush {
  insightId: string;
  title: string;
  body: string;
}

export type PushHandler = (push: InsightPush) => void;

/** Each `on…` returns the function that stops listening. */
export interface PushChannel {
  /**
   * The device's token, or null if permission is refused. It is called again whenever the app
   * returns to the front, so it may prompt only a user who has never been asked.
   */
  register(): Promise<string | null>;
  /** A push arrived while the app was running. Showing it is the channel's job. */
  onReceive(handler: PushHandler): () => void;
  /** A push was tapped. The tap that launched the app goes to the first handler, once. */
  onOpen(handler: PushHandler): () => void;
}
