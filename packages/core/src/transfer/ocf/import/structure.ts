import type Big from 'big.js';
import { compareDates } from '../../../common';
import type { Row } from '../../../records';
import { hasRemark, readRemarks } from '../remarks';
import { dollars, rowMaker, shortName, wholeShares, type Setting } from './context';
import { stockFrom } from './holdings';
import type { Security } from './securities';

const LARGEST_SPLIT_TERM = 1_000_000;

function lowestTerms({ numerator, denominator }: { numerator: Big; denominator: Big }) {
  let [divisor, rest] = [numerator, denominator];
  while (rest.gt(0)) [divisor, rest] = [rest, divisor.mod(rest)];
  return {
    newShares: numerator.div(divisor).toNumber(),
    oldShares: denominator.div(divisor).toNumber(),
  };
}

export function classesOf(setting: Setting) {
  const { ocf, securities, report } = setting;
  const row = rowMaker(setting);
  const classes = new Map<string | undefined, Row<'shareClasses'>>();
  for (const stockClass of ocf.stock_classes) {
    const { name, initial_shares_authorized, current_shares_authorized, conversion_rights } =
      stockClass;
    classes.set(
      stockClass.id,
      row('shareClasses', {
        name: shortName(name, report),
        authorized: wholeShares(initial_shares_authorized ?? current_shares_authorized),
        parValue: dollars(stockClass.par_value, report),
        kind: stockClass.class_type === 'PREFERRED' ? 'preferred' : 'common',
        isPercentage: hasRemark(stockClass, 'isPercentage'),
      }),
    );
    if (conversion_rights.length > 0 || stockClass.liquidation_preference_multiple) {
      report.leaveOut(
        'Conversion and liquidation rights are not kept. Each share counts as one.',
        name,
      );
    }
  }
  const usual = ocf.stock_classes.find(({ class_type }) => class_type === 'COMMON')?.id;
  const classFor = (id = usual) => {
    if (!classes.has(id)) {
      const name = id ? `Unknown class ${id}`.slice(0, 120) : 'Common';
      classes.set(id, row('shareClasses', { name, authorized: 0 }));
      report.repair(`The package uses a class that it does not list, added as “${name}”.`);
    }
    return classes.get(id)!.id;
  };

  const pools = new Map(
    ocf.stock_plans.map((plan) => {
      const {
        plan_name: name,
        board_approval_date: approved,
        default_cancellation_behavior: returns,
      } = plan;
      if (returns && returns !== 'RETURN_TO_POOL') {
        report.repair(`Cancelled awards go back to ${name}, though the package says otherwise.`);
      }
      return [
        plan.id as string | undefined,
        row('optionPools', {
          name: shortName(name, report),
          shareClassId: classFor(plan.stock_class_id ?? plan.stock_class_ids[0]),
          reserved: wholeShares(plan.initial_shares_reserved ?? plan.current_shares_reserved),
          date: approved,
        }),
      ];
    }),
  );

  /** An option may leave its class to be seen from the stock that it became, or from its plan. */
  const classId = ({ issuance, events }: Security) => {
    const named =
      issuance.stock_class_id ??
      issuance.exercise_triggers[0]?.conversion_right.converts_to_stock_class_id ??
      events.flatMap(stockFrom)[0]?.issuance.stock_class_id;
    return (named ? null : pools.get(issuance.stock_plan_id)?.shareClassId) ?? classFor(named);
  };
  for (const security of securities) if (security.type !== 'CONVERTIBLE') classId(security);

  const splits: Row<'splits'>[] = [];
  const authorizedChanges: Row<'authorizedChanges'>[] = [];
  const poolChanges: Row<'poolChanges'>[] = [];
  for (const transaction of ocf.transactions) {
    const { id, date, split_ratio, new_shares_authorized, shares_reserved } = transaction;
    const shareClassId = classes.get(transaction.stock_class_id)?.id;
    const optionPoolId = pools.get(transaction.stock_plan_id)?.id;
    const terms = split_ratio && lowestTerms(split_ratio);
    const isUsable =
      terms &&
      terms.newShares > 0 &&
      Math.max(terms.newShares, terms.oldShares) <= LARGEST_SPLIT_TERM;
    if (isUsable && shareClassId) splits.push(row('splits', { shareClassId, date, ...terms }));
    else if (new_shares_authorized && shareClassId) {
      authorizedChanges.push(
        row('authorizedChanges', {
          shareClassId,
          date,
          authorized: wholeShares(new_shares_authorized),
        }),
      );
    } else if (shares_reserved && optionPoolId) {
      poolChanges.push(
        row('poolChanges', { optionPoolId, date, reserved: wholeShares(shares_reserved) }),
      );
    } else if (/^STOCK_(?:CLASS_SPLIT|CLASS_AUTHORIZED|PLAN_POOL)/.test(transaction.object_type)) {
      report.leaveOut(`The split or adjustment ${id} has no usable figure, class or plan.`);
    }
  }
  splits.sort((a, b) => compareDates(a.date, b.date));

  const valuations = ocf.valuations.flatMap((valuation) => {
    const pricePerShare = dollars(valuation.price_per_share, report);
    const [method = ['409A', valuation.provider].filter(Boolean).join(' by ')] = readRemarks(
      valuation,
      'method',
    );
    const shareClassId = classes.get(valuation.stock_class_id)?.id;
    const fields = {
      date: valuation.effective_date,
      method: shortName(method, report),
      shareClassId,
    };
    return pricePerShare ? row('valuations', { ...fields, pricePerShare }) : [];
  });

  const poolId = ({ issuance }: Security, shareClassId: string) => {
    const planId = issuance.stock_plan_id ?? readRemarks(issuance, 'fromPlan')[0];
    const pool = pools.get(planId);
    if (planId && pool?.shareClassId !== shareClassId) {
      report.repair(
        'The plan is missing or reserves another class, so the grant is kept outside the pools.',
        issuance.custom_id,
      );
    }
    return pool?.shareClassId === shareClassId ? pool.id : null;
  };
  const rows = {
    shareClasses: [...classes.values()],
    optionPools: [...pools.values()],
    splits,
    authorizedChanges,
    poolChanges,
    valuations,
  };
  return { rows, classId, poolId };
}
