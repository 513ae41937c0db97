import type { Decimal } from '../../../common';
import { electionApplies, isStockKind, kindOf, type Exercise, type Grant } from '../../../equity';
import { remarks } from '../remarks';
import type { Certificates } from './certificates';
import { numeric, usd, type OcfObject } from './values';
import { VESTING_START, vestingOf } from './vesting';

export const WARRANT_TRIGGER = 'at-will';

const COMPENSATION_TYPES = { iso: 'OPTION_ISO', nso: 'OPTION_NSO', rsu: 'RSU' };

export const electionRemarks = ({ election83bFiled, election83bOutcome }: Grant | Exercise) => ({
  election83bFiled,
  election83bOutcome,
});

function warrantFields({ shares, shareClassId, expirationDate }: Grant, price: Decimal) {
  const conversion_right = {
    type: 'WARRANT_CONVERSION_RIGHT',
    converts_to_stock_class_id: shareClassId,
    conversion_mechanism: {
      type: 'FIXED_AMOUNT_CONVERSION',
      converts_to_quantity: numeric(shares),
    },
  };
  return {
    exercise_price: usd(price),
    purchase_price: usd(0),
    warrant_expiration_date: expirationDate ?? undefined,
    exercise_triggers: [
      { type: 'ELECTIVE_AT_WILL', trigger_id: WARRANT_TRIGGER, conversion_right },
    ],
  };
}

/** Records the grant itself, and gives the vesting terms that it refers to. */
export function issueGrant(
  book: Certificates,
  grant: Grant,
  price: Decimal,
): OcfObject | undefined {
  const { id, grantDate, shares, needs83b, isOpeningBalance, hurdlePrice } = grant;
  const kind = kindOf(grant);
  const { terms, start, vestings } = vestingOf(grant);
  const shared = {
    security_id: id,
    custom_id: grant.certificateNumber ?? id.slice(-8),
    stakeholder_id: grant.memberId,
    quantity: numeric(shares),
    board_approval_date: grant.boardApprovalDate ?? undefined,
    security_law_exemptions: [],
    vesting_terms_id: terms?.id,
    vestings,
    comments: remarks({
      kind: isStockKind(kind) && kind !== 'stock' && kind,
      needs83b: needs83b !== electionApplies(grant) && (needs83b ? 'yes' : 'no'),
      fromPlan: kind === 'warrant' && grant.optionPoolId,
      earlyExercise: kind === 'warrant' && grant.earlyExercise,
      isOpeningBalance,
      hurdlePrice,
      ...electionRemarks(grant),
    }),
  };
  const stock_plan_id = grant.optionPoolId ?? undefined;

  if (kind === 'warrant') {
    book.record('WARRANT_ISSUANCE', grantDate, { ...shared, ...warrantFields(grant, price) });
  } else if (kind === 'iso' || kind === 'nso' || kind === 'rsu') {
    book.record('EQUITY_COMPENSATION_ISSUANCE', grantDate, {
      ...shared,
      stock_plan_id,
      stock_class_id: grant.shareClassId,
      compensation_type: COMPENSATION_TYPES[kind],
      exercise_price: kind === 'rsu' ? undefined : usd(price),
      early_exercisable: kind === 'rsu' ? undefined : grant.earlyExercise,
      expiration_date: grant.expirationDate,
      termination_exercise_windows: [],
    });
  } else {
    book.issue(grantDate, grant, shares, price, { ...shared, stock_plan_id });
  }
  if (start)
    book.record('VESTING_START', start, { security_id: id, vesting_condition_id: VESTING_START });
  return terms;
}
