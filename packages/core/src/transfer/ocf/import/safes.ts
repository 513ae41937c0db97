import { formatMoney, laterOf } from '../../../common';
import type { Safe } from '../../../equity';
import { draftRow } from '../../../records';
import { otherComments } from '../remarks';
import { dollars, type Context } from './context';
import type { Security } from './securities';

/** `grantIds` gives the grant that each original security became. */
export function safeOf(
  security: Security,
  grantIds: Map<Security, string>,
  context: Context,
): Safe[] {
  const { report, nameOf, records } = context;
  const { issuance, events } = security;
  const amount = dollars(issuance.investment_amount, report);
  const [end] = events;
  if (issuance.convertible_type !== 'SAFE' || !(Number(amount) >= 0.01)) {
    const size = amount ? `: ${formatMoney(amount)}` : '';
    report.leaveOut(
      'A convertible other than a SAFE in US dollars. Any stock that it became is imported.',
      nameOf(security) + size,
    );
    return [];
  }
  if (end?.action === 'RETRACTION') {
    report.leaveOut('Retracted.', nameOf(security));
    return [];
  }

  const terms = issuance.conversion_triggers[0]?.conversion_right.conversion_mechanism;
  const cap = dollars(terms?.conversion_valuation_cap, report);
  const isPostMoney = terms?.conversion_timing === 'POST_MONEY' && Number(cap) > Number(amount);
  const notes = otherComments(issuance);
  if (cap && !isPostMoney) {
    notes.push(`Valuation cap ${formatMoney(cap)}, not stated as post-money.`);
    report.leaveOut(
      'A SAFE’s cap is not stated as post-money. It is kept as a note, and left out of dilution estimates.',
      `${nameOf(security)}: ${formatMoney(cap)}`,
    );
  } else if (terms?.type !== 'SAFE_CONVERSION') {
    report.leaveOut(
      'A SAFE converts on terms other than a cap or a discount. Only its amount is kept.',
      nameOf(security),
    );
  }
  const convertedGrantId =
    end?.action === 'CONVERSION' ? grantIds.get(end.resulting[0]!) : undefined;
  const discount = terms?.conversion_discount;
  return [
    draftRow('safes', {
      id: context.newId(),
      entityId: records.entity.id,
      memberId: context.memberId(issuance.stakeholder_id),
      date: issuance.date,
      amount: amount!,
      postMoneyCap: isPostMoney ? cap : null,
      discountPct: discount?.lte(1) ? discount.times(100).round(10).toFixed() : null,
      convertedGrantId,
      endedOn: end && !convertedGrantId ? laterOf(end.transaction.date, issuance.date) : null,
      notes: notes.join('\n'),
    }),
  ];
}
