import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { portfolioBuilder } from '../testing';
import { checkOwnership, directShares, ineligibleHolders, myShareOf, ownershipChart } from '.';

const TODAY = '2027-01-06';

function group() {
  const book = portfolioBuilder();
  const entities = {};
  const classes = {};
  return {
    portfolio: () => book.portfolio(),
    add: book.add,
    entities,
    entity(name, fields = {}) {
      const entityId = (entities[name] = book.add('entities', { name, ...fields })).id;
      classes[name] = book.add('shareClasses', { entityId, name: 'Units', authorized: 1e9 });
    },
    /** `holder` is "me", an entity's name, or anyone else. */
    holds(holder, name, shares, { kind, ...grant } = {}) {
      const entityId = entities[name].id;
      const marks = { isMe: holder === 'me', linkedEntityId: entities[holder]?.id, kind };
      const member = book.add('members', { entityId, name: holder, ...marks });
      const keys = { entityId, memberId: member.id, shareClassId: classes[name].id };
      return book.add('grants', { ...keys, shares, grantDate: '2024-01-01', ...grant });
    },
    records: (name) => book.recordsOf(entities[name]),
    mine: (name) => myShareOf(book.portfolio(), entities[name].id, TODAY).toNumber(),
  };
}

function groupOf(...names) {
  const built = group();
  names.forEach((name) => built.entity(name));
  return built;
}

const outline = (nodes) =>
  nodes.map(
    ({ records, lines, direct, lookThrough, isRepeat }) =>
      `${'-'.repeat(lines.length)}${records.entity.name} ${direct} ${lookThrough}${isRepeat ? ' again' : ''}`,
  );

describe('look-through ownership', () => {
  test('multiplies down a chain and adds across paths', () => {
    const g = groupOf('Holdings', 'Studio');
    g.holds('me', 'Holdings', 80);
    g.holds('Other', 'Holdings', 20);
    g.holds('Holdings', 'Studio', 600);
    g.holds('me', 'Studio', 100);
    g.holds('Partner', 'Studio', 300);
    expect(g.mine('Studio')).toBe(0.58);
    expect(outline(ownershipChart(g.portfolio(), TODAY).mine)).toEqual([
      '-Holdings 0.8 0.8',
      '--Studio 0.6 0.58',
      '-Studio 0.1 0.58 again',
    ]);
  });

  test('leaves out unexercised options and later grants', () => {
    const g = groupOf('Labs');
    g.holds('me', 'Labs', 100);
    g.holds('Advisor', 'Labs', 100, { exercisePrice: '1' });
    g.holds('Investor', 'Labs', 100, { grantDate: '2027-01-07' });
    expect(directShares(g.records('Labs'), TODAY).map(({ member }) => member.name)).toEqual(['me']);
    expect(g.mine('Labs')).toBe(1);
  });

  test('draws entities that are not connected to me as trees of their own', () => {
    const g = groupOf('A child', 'Empty', 'Parent');
    g.holds('Parent', 'A child', 1);
    const chart = ownershipChart(g.portfolio(), TODAY);
    expect(chart.mine).toEqual([]);
    expect(outline(chart.unconnected)).toEqual(['Empty null 0', 'Parent null 0', '-A child 1 0']);
  });

  test('with no outsider I own all of everything, and each entity is drawn in full once', () => {
    const holdings = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 999 })), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(fc.array(holdings, { minLength: 1, maxLength: 12 }), (entities) => {
        const g = group();
        const holders = ['me'];
        entities.forEach((stakes, index) => {
          g.entity(`E${index}`);
          for (const [pick, shares] of stakes) {
            g.holds(holders[pick % holders.length], `E${index}`, shares);
          }
          holders.push(`E${index}`);
        });
        for (const name of holders.slice(1)) expect(g.mine(name)).toBeCloseTo(1, 12);
        const { mine } = ownershipChart(g.portfolio(), TODAY);
        expect(mine.filter((node) => !node.isRepeat)).toHaveLength(entities.length);
        expect(checkOwnership(g.portfolio().entities)).toEqual([]);
      }),
      { seed: 3, numRuns: 40 },
    );
  });
});

describe('circular ownership', () => {
  test('is refused with every entity named, and never hangs the chart', () => {
    const g = groupOf('A', 'B', 'C');
    g.holds('A', 'B', 1);
    g.holds('B', 'C', 1);
    g.holds('C', 'A', 1, { grantDate: '2030-01-01' });
    expect(checkOwnership(g.portfolio().entities)).toEqual([
      {
        code: 'circular_ownership',
        message: 'Ownership cannot be circular: A would own B, which owns C, which owns A',
      },
    ]);
    expect(ownershipChart(g.portfolio(), '2030-01-01').unconnected).toHaveLength(4);
  });

  test('a role without a holding is not ownership', () => {
    const g = groupOf('A', 'B');
    g.holds('A', 'B', 1);
    const link = { entityId: g.entities.A.id, linkedEntityId: g.entities.B.id };
    g.add('members', { ...link, name: 'B', role: 'contractor' });
    expect(checkOwnership(g.portfolio().entities)).toEqual([]);
  });

  test('a parent may become the subsidiary once its own holding has ended', () => {
    const g = groupOf('A', 'B');
    const { id: grantId, entityId } = g.holds('A', 'B', 1);
    const ending = { kind: 'cancellation', date: '2025-01-01', shares: 1 };
    g.add('shareEvents', { entityId, grantId, ...ending });
    g.holds('B', 'A', 1, { grantDate: '2025-01-01' });
    expect(checkOwnership(g.portfolio().entities)).toEqual([]);
  });
});

test('an S corporation is warned of corporate and partnership holders, even behind an LLC', () => {
  const g = groupOf('My LLC', 'Partnership', "Corporation's LLC");
  g.entity('Corporation', { type: 'C-corp' });
  g.entity('S', { type: 'S-corp' });
  g.holds('me', 'My LLC', 1);
  g.holds('me', 'Partnership', 1);
  g.holds('Partner', 'Partnership', 1);
  g.holds('Corporation', "Corporation's LLC", 1);
  for (const holder of ['me', 'Friend', 'My LLC', 'Partnership', "Corporation's LLC"]) {
    g.holds(holder, 'S', 1);
  }
  g.holds('Fund', 'S', 1, { kind: 'partnership' });
  const warned = (name) => ineligibleHolders(g.portfolio(), g.records(name), TODAY);
  expect(warned('S').map(({ name }) => name)).toEqual(['Partnership', "Corporation's LLC", 'Fund']);
  expect(warned("Corporation's LLC")).toEqual([]);
});
