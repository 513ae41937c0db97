import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API at `url`, or at several in turn. Each method gives `{status, headers, body}`. */
export function apiClient(url, token = undefined) {
  const urls = [url].flat();
  let turn = 0;
  async function send(method, path, body = undefined, headers = {}) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(`${urls[turn++ % urls.length]}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isBytes ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function bodyOf(request, expected) {
    const { status, body } = await request;
    if (status === expected) return body;
    throw new Error(`Expected ${expected} but got ${status}: ${JSON.stringify(body)}`);
  }

  return {
    send,
    get: (path, headers = {}) => send('GET', path, undefined, headers),
    post: (path, body = undefined) => send('POST', path, body),
    put: (path, body, headers = {}) => send('PUT', path, body, headers),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path, body = undefined) => send('DELETE', path, body),
    /** These three resolve to the body alone, and throw unless the call succeeds. */
    read: (path) => bodyOf(send('GET', path), 200),
    create: (path, fields) => bodyOf(send('POST', path, fields), 201),
    save: (changes) => bodyOf(send('POST', '/imports', { changes }), 200),
  };
}

/** A new account, on the paid plan unless told otherwise, and a client that is signed in to it. */
export async function signUp(url, { plan = 'paid', email = `${randomUUID()}@example.com` } = {}) {
  const { body: tokens } = await apiClient(url).post('/auth/signin', { email, password: PASSWORD });
  const client = apiClient(url, tokens.accessToken);
  const { body: profile } = await client.put('/profile/plan', { plan });
  return { ...client, ...tokens, id: profile.id, email };
}

export const creation = (type, fields) => ({ op: 'create', type, id: randomUUID(), fields });
