export interface ServerCaller {
  get: <Reply>(path: string) => Promise<Reply>;
  post: <Reply>(path: string, body?: unknown) => Promise<Reply>;
}

/** Calls the server as the holder of a token or key. Any refusal is an error. */
export function serverCaller(url: string, signal: AbortSignal, token?: string): ServerCaller {
  async function call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    signal.throwIfAborted();
    const response = await fetch(url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        // Compression saves nothing on loopback.
        "Accept-Encoding": "identity",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      // A signal for each call, since fetch leaves its listener on the one that it is given.
      signal: AbortSignal.any([signal]),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }
  return { get: (path) => call("GET", path), post: (path, body = {}) => call("POST", path, body) };
}
