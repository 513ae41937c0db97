import fc from 'fast-check';
import { addDays } from '../common';
import { afterWrites, checkEquity, GRANT_KINDS, isStockKind, SHARE_EVENT_KINDS } from '../equity';
import { company } from './company';

export const dayOf = (index) => addDays('2024-01-31', index * 45);
export const DAYS = Array.from({ length: 30 }, (_, index) => dayOf(index));

const attempt = (actions) =>
  fc.record({
    action: fc.constantFrom(...actions),
    kind: fc.constantFrom(...GRANT_KINDS),
    day: fc.nat(20),
    shares: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.constant(120)),
    pick: fc.nat(100),
    other: fc.nat(100),
    flag: fc.boolean(),
  });
export const history = (actions) => fc.array(attempt(actions), { minLength: 20, maxLength: 50 });
export const ANY_HISTORY = history([
  'grant',
  'grant',
  'exercise',
  'exercise',
  'leave',
  'split',
  ...SHARE_EVENT_KINDS,
]);

function rowFor(records, { action, kind, day, shares, pick, other, flag }) {
  const from = (type, index) => records[type][index % records[type].length]?.id;
  const date = dayOf(day);
  const grantId = from('grants', pick);
  if (action === 'leave') return ['departures', { memberId: from('members', pick), date }];
  if (action === 'split') {
    const ratio = { newShares: (pick % 3) + 1, oldShares: (other % 3) + 1 };
    return ['splits', { shareClassId: from('shareClasses', shares), date, ...ratio }];
  }
  if (action === 'grant' || !grantId) {
    const inPool = other % 4 === 0;
    const fields = {
      kind,
      shares: 120,
      memberId: from('members', pick),
      shareClassId: from('shareClasses', other),
      optionPoolId: inPool ? from('optionPools', 0) : null,
      grantDate: dayOf(day % 6),
      vestingMonths: (pick % 4) * 7,
      earlyExercise: flag,
      needs83b: isStockKind(kind),
      expirationDate: dayOf(15 + (other % 10)),
    };
    return ['grants', fields];
  }
  if (action === 'exercise') return ['exercises', { grantId, date, shares, pricePaid: 1 }];
  const fields = {
    kind: action,
    grantId,
    date,
    shares,
    memberId: other % 3 === 0 ? from('members', shares) : null,
    toMemberId: from('members', other),
    toShareClassId: from('shareClasses', other),
    resultingShares: flag ? null : other + 1,
    vestedOnly: flag,
    keptInTreasury: pick % 2 === 0,
  };
  return ['shareEvents', fields];
}

/** Tries each attempt in turn, as the server would, and keeps those that pass. */
export function accepted(attempts) {
  const co = company();
  co.add('shareClasses', { name: 'Preferred', authorized: 500 });
  co.pool(300);
  for (const name of ['A', 'B', 'C']) co.person(name);
  return attempts.reduce((records, each, index) => {
    const [type, fields] = rowFor(records, each);
    const id = `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
    const next = afterWrites(records, [{ op: 'create', type, id, fields }]);
    return checkEquity(next).length === 0 ? next : records;
  }, co.records());
}
