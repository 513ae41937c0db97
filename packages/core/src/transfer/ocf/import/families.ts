import { ZodError } from 'zod';
import { formatDate, formatNumber, laterOf } from '../../../common';
import { capTable, checkEquity } from '../../../equity';
import type { NewFields } from '../../plan';
import { grantAlone } from '../alone';
import type { Context } from './context';
import { grantOf, isRsu, quantityOf } from './grant-terms';
import { historyOf, type History } from './history';
import { lotKey, remainderOf, sharesIn, statedStock, stockFrom, sumOfSecurities } from './holdings';
import { wordsOf, yieldsStock, type Security } from './securities';
import { asTranches } from './vesting';

/** How a family's transactions contradict one another, before any rule of ours is asked. */
function contradictionIn(family: Security[]): string | null {
  for (const { type, issuance, events, origin } of family) {
    const name = issuance.custom_id ?? 'it';
    const issued = origin?.transaction.date ?? issuance.date;
    const acts = events.filter(({ action }) => action !== 'ACCELERATION');
    const early = acts.find(({ transaction }) => transaction.date < issued);
    if (early) {
      return `the ${wordsOf(early.action)} of ${name} on ${formatDate(early.transaction.date)} comes before its issue on ${formatDate(issued)}`;
    }
    const [first, second] = acts;
    if (type === 'STOCK' && first && second && issuance.quantity?.eq(sharesIn(first) ?? -1)) {
      return `${name} is ended twice, by a ${wordsOf(first.action)} and a ${wordsOf(second.action)}`;
    }
    const uneven = acts.find(
      (event) => yieldsStock(event) && sharesIn(event) !== sumOfSecurities(stockFrom(event)),
    );
    if (uneven) {
      return `the ${wordsOf(uneven.action)} of ${formatNumber(sharesIn(uneven)!)} on ${formatDate(uneven.transaction.date)} is matched by ${formatNumber(sumOfSecurities(stockFrom(uneven)))} shares of stock`;
    }
  }
  return null;
}

/** Replays the history by our rules; it must end with the stock that the package states. */
function faultIn(history: History, family: Security[], context: Context): string | null {
  const { records, ocf } = context;
  const alone = grantAlone(records, { ...history, departures: records.departures });
  const broken = checkEquity(alone).find(({ code }) => code !== 'exceeds_authorized');
  if (broken) return broken.message.replace(/^On/, 'on').replace(/\.$/, '');

  const until = [
    ...family.flatMap(({ issuance, events }) => [
      issuance,
      ...events.map((event) => event.transaction),
    ]),
    ...records.splits,
  ].reduce((last, { date }) => laterOf(last, date), ocf.manifest.as_of ?? '');
  const stock = statedStock(family, until, context);
  for (const { holdings } of capTable(alone, until).holders) {
    for (const { lot, vestedStock, unvestedStock } of holdings) {
      const key = lotKey(lot.memberId, lot.shareClassId);
      stock.set(key, (stock.get(key) ?? 0) - vestedStock - unvestedStock);
    }
  }
  return [...stock.values()].some(Boolean)
    ? 'its transactions do not add up to the stock that was issued for them'
    : null;
}

const releasesOf = (family: Security[]) =>
  family
    .flatMap(({ events }) => events.filter(({ action }) => action === 'RELEASE'))
    .map((event) => ({ date: event.transaction.date, shares: sharesIn(event)! }));

/** Small changes of terms that let a history stand, each with what to tell the user. */
function easings([root, ...rest]: Security[]): [NewFields<'grants'>, string][] {
  if (root!.type === 'STOCK') return [];
  if (!isRsu(root!)) {
    return [
      [
        { earlyExercise: true },
        'Exercised before it vested, so it is marked as allowing early exercise.',
      ],
    ];
  }
  const tranches = asTranches(releasesOf([root!, ...rest]), sumOfSecurities([root!]));
  return [
    [
      { tranches },
      'RSUs vested without being issued as stock. Only those issued count as stock; the rest wait until you record them as vested.',
    ],
  ];
}

function openingBalances(family: Security[], context: Context) {
  const [root] = family;
  return family.flatMap((security) => {
    const { shares, date } = remainderOf(security, context);
    const expiry = security.issuance.expiration_date ?? security.issuance.warrant_expiration_date;
    if (shares === 0 || (expiry && expiry < date)) return [];
    const shareClassId = context.classId(security);
    const terms = {
      shares,
      grantDate: date,
      isOpeningBalance: true,
      optionPoolId: context.poolId(root!, shareClassId),
    };
    const unreleased = isRsu(security) ? { tranches: asTranches([], shares) } : {};
    const grant = grantOf(security, context, { ...terms, ...unreleased });
    return { security, grant };
  });
}

function listOddities(family: Security[], { report, nameOf }: Context) {
  for (const security of family) {
    if (quantityOf(security)?.mod(1).gt(0)) {
      report.repair('A fraction of a share was rounded down.', nameOf(security));
    }
    if (security.type !== 'STOCK' && security.events.some(({ action }) => action === 'TRANSFER')) {
      report.repair(
        'An award changed hands, which is kept as a cancellation and a new grant.',
        nameOf(security),
      );
    }
  }
}

/** An original grant with its history or, where that cannot stand, what is left as opening balances. */
export function importFamily(family: Security[], context: Context): History {
  const { report, nameOf } = context;
  const root = family[0]!;
  const nothing = { grants: [], exercises: [], shareEvents: [] };
  const leaveOut = (reason: string) => {
    report.leaveOut(reason, nameOf(root));
    return nothing;
  };
  if (family.length === 1) {
    if (root.events.some(({ action }) => action === 'RETRACTION')) return leaveOut('Retracted.');
    if (root.issuance.compensation_type?.endsWith('SAR'))
      return leaveOut('An appreciation right, not stock or an option.');
    if (sumOfSecurities(family) === 0) return leaveOut('States no number of shares.');
  }
  listOddities(family, context);

  const attempt = (changed: NewFields<'grants'> = {}) => {
    try {
      const history = historyOf(family, grantOf(root, context, changed), context);
      const isPlain = root.events.length === 0 && !isRsu(root);
      return { history, fault: isPlain ? null : faultIn(history, family, context) };
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      return { history: nothing, fault: `its terms are not valid (${error.issues[0]!.message})` };
    }
  };
  let fault = contradictionIn(family);
  if (!fault) {
    const asWritten = attempt();
    if (!(fault = asWritten.fault)) return asWritten.history;
    for (const [changed, told] of easings(family)) {
      const eased = attempt(changed);
      if (eased.fault) continue;
      report.repair(told, nameOf(root));
      return eased.history;
    }
  }

  const kept = openingBalances(family, context);
  const list = kept.map(
    ({ security, grant }) =>
      `${formatNumber(grant.shares)} of ${security.issuance.custom_id ?? 'one security'}`,
  );
  const outcome = kept.length > 0 ? `Kept: ${list.join(', ')}` : 'Nothing is still held';
  report.repair(
    'The history contradicts itself, so what is still held comes in as opening balances.',
    `${nameOf(root)}: ${fault}. ${outcome}.`,
  );
  return { ...nothing, grants: kept.map(({ grant }) => grant) };
}
