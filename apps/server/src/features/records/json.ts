import type { FastifyReply } from 'fastify';

// Rows are stored as the JSON that the API returns, so replies are joined from it unparsed.

export const jsonList = (items: string[]) => `[${items.join(',')}]`;

export const jsonObject = (members: Iterable<readonly [string, string]>) =>
  `{${Array.from(members, ([name, json]) => `"${name}":${json}`).join(',')}}`;

export const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);

/** Takes one row more than the page holds, which shows that there is another page. */
export function jsonPage(rows: { position: number; data: string }[], pageSize: number) {
  const page = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? String(page.at(-1)!.position) : null;
  return jsonObject([
    ['items', jsonList(page.map((row) => row.data))],
    ['nextCursor', JSON.stringify(nextCursor)],
  ]);
}
