import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = await testServer();

async function repeatingFiling(entityFields = {}) {
  const owner = await server.signUp();
  const entity = await owner.create('/entities', { name: 'Example LLC', ...entityFields });
  const filing = await owner.create('/filings', {
    entityId: entity.id,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2028-02-29',
    repeatYears: 1,
  });
  return {
    mark: async (status) =>
      expect((await owner.patch(`/filings/${filing.id}`, { status })).status).toBe(200),
    dueDates: async () =>
      (await owner.read(`/filings?entityId=${entity.id}`)).items.map((row) => row.dueDate),
  };
}

test('filing a repeating report creates the next one, once', async () => {
  const { mark, dueDates } = await repeatingFiling();
  for (const status of ['filed', 'upcoming', 'filed']) await mark(status);
  expect(await dueDates()).toEqual(['2028-02-29', '2029-02-28']);
});

test('a dissolved entity gets no next filing', async () => {
  const { mark, dueDates } = await repeatingFiling({ status: 'dissolved' });
  await mark('filed');
  expect(await dueDates()).toEqual(['2028-02-29']);
});
