import {
  electionApplies,
  ELECTION_OUTCOMES,
  GRANT_KINDS,
  isStockKind,
  type Grant,
  type GrantKind,
} from '../../../equity';
import { draftRow } from '../../../records';
import type { NewFields } from '../../plan';
import { hasRemark, otherComments, readRemarks } from '../remarks';
import { dollars, shortName, wholeShares, type Context } from './context';
import type { Security } from './securities';
import { vestingOf } from './vesting';

const LONGEST_CERTIFICATE = 60;

/** A warrant may state its count only in its terms of exercise. */
export const quantityOf = ({ issuance }: Security) =>
  issuance.quantity ??
  issuance.exercise_triggers[0]?.conversion_right.conversion_mechanism?.converts_to_quantity;

export const isRsu = ({ issuance }: Security) => issuance.compensation_type === 'RSU';

function kindOf(security: Security): GrantKind {
  const { type, issuance } = security;
  if (type === 'WARRANT') return 'warrant';
  if (type === 'STOCK') {
    const [named] = readRemarks(issuance, 'kind');
    return GRANT_KINDS.filter(isStockKind).find((kind) => kind === named) ?? 'stock';
  }
  if (isRsu(security)) return 'rsu';
  const isIso = issuance.compensation_type === 'OPTION_ISO' || issuance.option_grant_type === 'ISO';
  return isIso ? 'iso' : 'nso';
}

export const electionOf = ({ issuance }: Security) => ({
  election83bFiled: readRemarks(issuance, 'election83bFiled')[0],
  election83bOutcome: ELECTION_OUTCOMES.find((outcome) =>
    readRemarks(issuance, 'election83bOutcome').includes(outcome),
  ),
});

/** A security as a grant on its own terms. Throws a `ZodError` if they are not valid. */
export function grantOf(
  security: Security,
  context: Context,
  changed: NewFields<'grants'> = {},
): Grant {
  const { report, records } = context;
  const { issuance } = security;
  const kind = kindOf(security);
  const shares = changed.shares ?? wholeShares(quantityOf(security));
  const shareClassId = changed.shareClassId ?? context.classId(security);
  const grant = draftRow('grants', {
    id: context.newId(),
    entityId: records.entity.id,
    memberId: context.memberId(issuance.stakeholder_id),
    shareClassId,
    optionPoolId: context.poolId(security, shareClassId),
    kind,
    shares,
    grantDate: issuance.date,
    pricePerShare: dollars(issuance.share_price, report),
    exercisePrice: kind === 'rsu' ? null : dollars(issuance.exercise_price, report),
    hurdlePrice: readRemarks(issuance, 'hurdlePrice')[0],
    earlyExercise: issuance.early_exercisable || hasRemark(issuance, 'earlyExercise'),
    expirationDate: issuance.expiration_date ?? issuance.warrant_expiration_date,
    certificateNumber:
      issuance.custom_id && shortName(issuance.custom_id, report, LONGEST_CERTIFICATE),
    boardApprovalDate: issuance.board_approval_date,
    isOpeningBalance: hasRemark(issuance, 'isOpeningBalance'),
    notes: otherComments(issuance).join('\n'),
    ...electionOf(security),
    ...('tranches' in changed ? {} : vestingOf(security, shares, context)),
    ...changed,
  });
  // The format has no 83(b) field, so unvested stock starts a clock unless our own export says not.
  const [said] = readRemarks(issuance, 'needs83b');
  return {
    ...grant,
    needs83b: isStockKind(kind) && (said ? said === 'yes' : electionApplies(grant)),
  };
}
