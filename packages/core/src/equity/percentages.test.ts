import { expect, test } from 'vitest';
import { portfolioBuilder } from '../testing';
import { afterWrites, checkEquity, checkPercentages, percentageChanges, percentagesOn } from '.';

const builder = portfolioBuilder();
const entity = builder.add('entities', { name: 'Example LLC' });
const members = ['A', 'B', 'C'].map((name) =>
  builder.add('members', { entityId: entity.id, name }),
);

function enter(records, date, percents) {
  const owners = percents.map((percent, index) => ({ memberId: members[index].id, percent }));
  const changes = percentageChanges(records, { owners, date }, () => crypto.randomUUID());
  const kept = (rows) => rows.filter((row) => !changes.some(({ id }) => id === row.id));
  const remaining = {
    ...records,
    grants: kept(records.grants),
    shareEvents: kept(records.shareEvents),
  };
  const next = afterWrites(
    remaining,
    changes.filter(({ op }) => op === 'create'),
  );
  expect(checkEquity(next)).toEqual([]);
  return next;
}

const read = (records, date) => percentagesOn(records, date).map(({ percent }) => percent);

test('a later date records a change, and the first date corrects everything', () => {
  const first = enter(builder.recordsOf(entity), '2024-01-01', ['60', '40']);
  const changed = enter(first, '2025-01-01', ['50', '0', '50']);
  expect([read(changed, '2024-12-31'), read(changed, '2025-01-01')]).toEqual([
    ['60', '40'],
    ['50', '50'],
  ]);

  const corrected = enter(changed, '2024-01-01', ['66.6667', '33.3333']);
  expect(read(corrected, '2025-01-01')).toEqual(['66.6667', '33.3333']);
  expect(corrected.shareEvents).toEqual([]);
});

test.each([
  [['33.33', '33.33', '33.33'], undefined],
  [['60', '30'], 'The percentages add up to 90%, not 100%'],
  [['60', '40.01'], 'The percentages add up to 100.01%, not 100%'],
  [['99.99999', '0.00001'], 'Use at most 4 decimal places'],
])('%j: %s', (percents, message) => {
  expect(checkPercentages(percents)[0]?.message).toBe(message);
});
