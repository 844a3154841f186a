/** Calls a server as the holder of a token or key. A Buffer is sent as it is. */
export function httpCaller(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isImage = response.headers.get("Content-Type")?.startsWith("image/");
    return {
      status: response.status,
      headers: response.headers,
      body: isImage ? bytes : bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined,
    };
  }
  return {
    token,
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body?: unknown, headers = {}) => send("POST", path, body, headers),
    patch: (path: string, body: unknown) => send("PATCH", path, body),
    /** The same credentials, at another instance. */
    at: (otherUrl: string) => httpCaller(otherUrl, token),
  };
}
