import { LIMITS } from '@entitybook/core/common';
import { RECORD_NAMES } from '@entitybook/core/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addEveryRecord, pathOf } from '../test/every-record';
import { operationsOf, sampleOf } from '../test/openapi';
import { testServer } from '../test/server';
import { entityRecordsSchema, profileRecordsSchema } from './features/records/contracts';
import { openSqlite } from './infrastructure/database';

const SEED = 83;
/** Every value in every input takes minutes. Otherwise each input gets one value of each kind. */
const EXHAUSTIVE = Boolean(process.env.EXHAUSTIVE);

const nested = (depth) => JSON.parse(`${'{"a":['.repeat(depth)}${']}'.repeat(depth)}`);

const BAD_VALUES = {
  'wrong types': [null, true, 0, 'text', '', [], [null], [[]], {}, { length: 1 }, { toString: 1 }],
  'NUL and odd Unicode': [
    '\0',
    'a\0b@example.com',
    '\ud800',
    'x\udfff@example.com',
    '\u202e\ufeff',
    '𝟙𝟚',
    'İ'.repeat(119),
    '👩‍👩‍👧',
    "'; --",
    '__proto__',
    'constructor',
  ],
  'impossible dates': [
    '2027-02-30',
    '0000-00-00',
    '2027-13-01',
    '+275760-09-13',
    '1800-01-01',
    '2199-12-31',
    '2027-01-06T25:00:00Z',
  ],
  'huge numbers': [
    1e308,
    -1e308,
    5e-324,
    2 ** 31,
    2 ** 53,
    1e12,
    -1,
    0.5,
    '1e999999999',
    '1e-999999999',
    '9'.repeat(5_000),
    'NaN',
  ],
  'deep and long values': [nested(10), nested(500), 'x'.repeat(200_000), Array(5_000).fill(1)],
};

async function withEveryRecord(server) {
  const owner = await server.signUp();
  await owner.put('/profile/ai-consent', { consent: true });
  const operations = await operationsOf(server);
  return { owner, operations, url: server.url, ...(await addEveryRecord(owner, operations)) };
}

const servers = [await testServer({ db: openSqlite(':memory:') })];
if (process.env.TEST_DATABASE_URL) servers.push(await testServer());
const subjects = await Promise.all(servers.map(withEveryRecord));
const { operations } = subjects[0];

/** Each place in a body, as a function that puts a value there in an otherwise good body. */
function placesIn(schema, path = '') {
  const here = { path, fill: (value, _good) => value };
  const inside = (schema.anyOf ?? schema.oneOf ?? [schema]).slice(0, 2).flatMap((choice) => {
    if (choice.items) {
      return placesIn(choice.items, `${path}.0`).map((place) => ({
        ...place,
        fill: (value) => [place.fill(value)],
      }));
    }
    // An archive repeats every record type, whose fields are tried through their own routes.
    if (path.startsWith('.records.')) return [];
    return Object.entries(choice.properties ?? {}).flatMap(([name, property]) =>
      placesIn(property, `${path}.${name}`).map((place) => ({
        ...place,
        fill: (value, good = sampleOf(choice)) => ({ ...good, [name]: place.fill(value) }),
      })),
    );
  });
  return [here, ...inside];
}

const typeAt = (path) => RECORD_NAMES.find((type) => `${path}/`.startsWith(`${pathOf(type)}/`));
const inUrl = (value) =>
  encodeURIComponent(
    JSON.stringify(value)
      .replaceAll('"', '')
      .replaceAll('\\u0000', '\0')
      .slice(0, 500)
      .toWellFormed(),
  );

/** Each input of an operation, as a function from a value and a server to a request. */
function inputsOf({ method, path, body, query }) {
  const type = typeAt(path);
  const urlFor = ({ rows }) => path.replace('{id}', rows[type ?? 'documents'].id);
  const goodBody = ({ fields }) =>
    method === 'POST' && path === pathOf(type ?? '') ? fields[type] : undefined;
  const inputs = [
    ...(path.includes('{id}')
      ? [['id', (value) => [path.replace('{id}', inUrl(value)), body && {}]]]
      : []),
    ...query.map(({ name }) => [
      name,
      (value, subject) => [`${urlFor(subject)}?${name}=${inUrl(value)}`],
    ]),
    ...(body ? placesIn(body) : []).map((place) => [
      `body${place.path}`,
      (value, subject) => [urlFor(subject), place.fill(value, goodBody(subject))],
    ]),
  ];
  return inputs.map(([name, request]) => ({ label: `${method} ${path} ${name}`, method, request }));
}

const inputs = operations.flatMap(inputsOf);

async function expectClearAndAlike(label, send) {
  const replies = await Promise.all(subjects.map(send));
  const answers = replies.map(({ status, body }) => ({
    status,
    code: body.code,
    errors: body.errors,
  }));
  expect(answers[0].status, label).toBeLessThan(500);
  if (answers[0].status >= 400) expect(replies[0].body.detail, label).toMatch(/\w/);
  expect(answers.at(-1), label).toEqual(answers[0]);
  return answers[0];
}

describe(
  'every input of every route, on each database',
  { timeout: EXHAUSTIVE ? 0 : 180_000 },
  () => {
    test.each(Object.entries(BAD_VALUES))('%s', async (_kind, values) => {
      const choice = fc.constantFrom(...values);
      const picks = fc.sample(choice, { seed: SEED, numRuns: inputs.length, unbiased: true });
      for (const [index, { label, method, request }] of inputs.entries()) {
        for (const value of EXHAUSTIVE ? values : [picks[index]]) {
          await expectClearAndAlike(`${label} = ${JSON.stringify(value).slice(0, 40)}`, (subject) =>
            subject.owner.send(method, ...request(value, subject)),
          );
        }
      }
    });

    test('whatever was accepted reads back, and fits its schema', async () => {
      for (const { owner } of subjects) {
        const { entities } = profileRecordsSchema.parse(await owner.read('/profile/records'));
        for (const { id } of entities)
          entityRecordsSchema.parse(await owner.read(`/entities/${id}/records`));
        expect((await owner.post('/account/export')).status).toBe(200);
      }
    });
  },
);

const sendText =
  (method, path, text, type = 'application/json') =>
  ({ owner }) =>
    owner.send(method, path, Buffer.from(text, 'latin1'), { 'content-type': type });

test('a body that is not JSON is refused on every route', async () => {
  const texts = [
    '',
    '{"a":',
    '\xff\xfe{\0}\0',
    '{"__proto__":{"a":1}}',
    '['.repeat(1e5) + ']'.repeat(1e5),
  ];
  for (const { method, path } of operations.filter(({ body }) => body)) {
    const url = path.replace('{id}', sampleOf({ type: 'string', format: 'guid' }));
    for (const text of texts) {
      const answer = await expectClearAndAlike(`${method} ${path}`, sendText(method, url, text));
      expect(answer.status, `${method} ${path} ${text.slice(0, 9)}`).toBe(400);
    }
    const xml = await expectClearAndAlike(path, sendText(method, url, '<a/>', 'application/xml'));
    expect(xml.status).toBe(415);
  }
});

test('a body past its limit is refused with the limit', async () => {
  const { owner } = subjects[0];
  const padded = (bytes) => ({ changes: [], padding: 'x'.repeat(bytes) });
  const { body } = await owner.post('/changes', padded(LIMITS.bodyBytes));
  expect(body).toMatchObject({ status: 413, detail: 'The request is over the limit of 1 MB.' });
  expect((await owner.post('/imports', padded(LIMITS.bodyBytes))).status).toBe(400);
  expect((await owner.post('/imports', padded(LIMITS.importBytes))).body.detail).toContain('20 MB');
});

test('a list of millions of items is refused without being validated', async () => {
  const text = `{"changes":[${'0,'.repeat(5_000_000)}0]}`;
  const { body } = await sendText('POST', '/imports', text)(subjects[0]);
  expect(body).toMatchObject({ status: 400, detail: 'A list in the body is too long.' });
});

test('an address that cannot be read gets a problem document', async () => {
  for (const path of ['/entities/%E0%A4%A', `/entities/${'a'.repeat(5_000)}`, '/nothing']) {
    const answer = await expectClearAndAlike(path.slice(0, 20), ({ owner }) => owner.get(path));
    expect(answer.status).toBeGreaterThanOrEqual(400);
  }
});
