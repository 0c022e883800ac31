/**
 * Each call resolves with `{status, body, headers}`. A body goes as JSON unless it is FormData,
 * and comes back as a Buffer unless it is JSON.
 */
export function apiClient(serverUrl: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(serverUrl() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: reply.headers.get('content-type')?.includes('json')
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  }

  return {
    send,
    get: (path: string, headers?) => send('GET', path, undefined, headers),
    post: (path: string, body?, headers?) => send('POST', path, body, headers),
    patch: (path: string, body?) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A refusal as "402 premium_required", to compare in one go. */
export async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.error?.code}`;
}

export async function allPages(client, path: string) {
  const items = [];
  const separator = path.includes('?') ? '&' : '?';
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(client.get(`${path}${separator}cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
