export interface InsightPush {
  insightId: string;
  title: string;
  body: string;
}

/** Each `on…` returns the function that stops listening. */
export interface PushChannel {
  /** The device's token, or null if permission is refused. */
  register(): Promise<string | null>;
  onReceive(handler: (push: InsightPush) => void): () => void;
  onOpen(handler: (push: InsightPush) => void): () => void;
}
