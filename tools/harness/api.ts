import { randomUUID } from 'node:crypto';

export const newAccount = () => ({
  email: `founder-${randomUUID().slice(0, 8)}@example.com`,
  password: 'a long sign-in password',
  passphrase: 'a long vault passphrase',
});

function connect(serverUrl, accessToken) {
  /** Throws on any status but 2xx. */
  async function call(path, init = {}) {
    const authorization = accessToken && { authorization: `Bearer ${accessToken}` };
    const response = await fetch(`${serverUrl}/api${path}`, {
      ...init,
      headers: { ...authorization, ...init.headers },
    });
    if (response.ok) return response;
    const message = `${init.method ?? 'GET'} ${path}: ${response.status} ${await response.text()}`;
    throw Object.assign(new Error(message), { status: response.status });
  }

  const json = (method) => async (path, body) => {
    const content = body && {
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json' },
    };
    const text = await (await call(path, { method, ...content })).text();
    return text ? JSON.parse(text) : undefined;
  };

  return {
    fetch: call,
    get: json('GET'),
    post: json('POST'),
    put: json('PUT'),
    patch: json('PATCH'),
    delete: json('DELETE'),
  };
}

/** Signs in, which makes the account if it is new. `records` are names such as `share-classes`. */
export async function signInToApi(serverUrl, { email, password }) {
  const tokens = await connect(serverUrl).post('/auth/signin', { email, password });
  const http = connect(serverUrl, tokens.accessToken);

  async function list(records, query = {}) {
    const { items, nextCursor } = await http.get(`/${records}?${new URLSearchParams(query)}`);
    if (!nextCursor) return items;
    return [...items, ...(await list(records, { ...query, cursor: nextCursor }))];
  }

  async function find(records, wanted) {
    const rows = await list(records, wanted.entityId ? { entityId: wanted.entityId } : {});
    const matches = rows.filter((row) =>
      Object.entries(wanted).every(([name, value]) => row[name] === value),
    );
    if (matches.length === 1) return matches[0];
    throw new Error(`${matches.length} ${records} match ${JSON.stringify(wanted)}`);
  }

  return {
    ...http,
    tokens,
    list,
    find,
    create: (records, fields) => http.post(`/${records}`, fields),
    update: (records, row, fields) => http.patch(`/${records}/${row.id}`, fields),
    records: (entityId) => http.get(`/entities/${entityId}/records`),
    changes: (changes) => http.post('/changes', { changes }),
    upgrade: () => http.put('/profile/plan', { plan: 'paid' }),
  };
}
