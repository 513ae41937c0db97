import { formatDate, formatMoney, formatNumber, formatPrice, yearOf } from '../../common';
import type { PdfBlock, PdfDocument } from '../../pdf';
import type { EntityRecords } from '../../records';
import { kindOf } from '../schemas';
import { hasVesting, vestingSchedule } from '../vesting';
import { className, hasUnits } from '../wording';
import { pricePaidOf, type Election } from './elections';
import { electionIncome } from './income';

const BLANK = '_'.repeat(36);

const paragraph = (text: string): PdfBlock => ({ kind: 'paragraph', text });
const heading = (text: string): PdfBlock => ({ kind: 'heading', text });
const facts = (pairs: [label: string, value: string][]): PdfBlock => ({
  kind: 'facts',
  facts: pairs.map(([label, value]) => ({ label, value })),
});

const nounOf = (records: EntityRecords) => (hasUnits(records) ? 'unit' : 'share');

function propertyOf(records: EntityRecords, { shares, grant }: Election): string {
  const noun = `${nounOf(records)}${shares === 1 ? '' : 's'}`;
  const interest = kindOf(grant) === 'profits_interest' ? ', a profits interest,' : '';
  return `${formatNumber(shares)} ${noun} (${className(records, grant.shareClassId)})${interest} of ${records.entity.name}`;
}

/** A first draft of the restrictions, which the owner checks against the agreement. */
export function usualRestrictions(records: EntityRecords, { grant }: Election): string {
  const lastDay = hasVesting(grant) ? vestingSchedule(grant).pop()?.date : undefined;
  const hasMilestone = grant.tranches.some((tranche) => tranche.date === null);
  const lapse =
    lastDay && !hasMilestone
      ? `in instalments, the last on ${formatDate(lastDay)}`
      : 'as the agreement with the company provides';
  return `If I stop providing services to the company, my unvested ${nounOf(records)}s are forfeited or may be bought back by it, and they cannot be transferred free of that condition. The condition lapses ${lapse}.`;
}

export interface StatementDetails {
  address: string | null;
  restrictions: string;
}

function statement(records: EntityRecords, election: Election, details: StatementDetails) {
  const amounts = electionIncome(records, election);
  const { shares, transferDate, holderName } = election;
  const paid = pricePaidOf(election);
  const each = `for each ${nounOf(records)}`;
  return [
    paragraph(
      'I elect under section 83(b) of the Internal Revenue Code to include in my gross income, as pay for services, the amount by which the fair market value of the property below exceeded what I paid for it when it was transferred to me.',
    ),
    facts([
      ['1. Name', holderName],
      ['Address', details.address ?? `${BLANK}\n${BLANK}`],
      ['Taxpayer number', BLANK],
      ['2. Property', propertyOf(records, election)],
      ['3. Date of transfer', formatDate(transferDate)],
      ['Tax year', `Calendar year ${yearOf(transferDate)}`],
      ['4. Restrictions', details.restrictions],
      [
        '5. Fair market value',
        amounts
          ? `${formatMoney(amounts.totalValue)} (${formatPrice(amounts.fmv)} ${each})`
          : BLANK,
      ],
      [
        '6. Amount paid',
        `${formatMoney(paid.times(shares))} (${formatPrice(paid.round(12))} ${each})`,
      ],
      ['7. Amount included in income', amounts ? formatMoney(amounts.income) : BLANK],
    ]),
    paragraph(
      'The value in item 5 is as of the transfer, and ignores every restriction except one that by its terms will never lapse.',
    ),
    ...(kindOf(election.grant) === 'iso'
      ? [
          paragraph(
            'The property came from an incentive stock option, so I make this election for the alternative minimum tax, under section 56(b)(3).',
          ),
        ]
      : []),
    paragraph(
      `I perform the services for which the property was transferred, and I received it. I have given a copy of this statement to ${records.entity.name}, for which the services are performed. I understand that I cannot revoke this election without the consent of the IRS.`,
    ),
    { kind: 'signatures', labels: [`Signature of ${holderName}`, 'Date'] },
  ] satisfies PdfBlock[];
}

function coverLetter(records: EntityRecords, election: Election, { address }: StatementDetails) {
  return [
    heading('Cover letter'),
    facts([
      ['From', [election.holderName, address ?? BLANK].join('\n')],
      ['To', `Internal Revenue Service\n${BLANK}\n${BLANK}`],
      ['Date', BLANK],
      ['Subject', 'Election under section 83(b)'],
    ]),
    paragraph(
      `I enclose my signed election under section 83(b) for ${propertyOf(records, election)}, transferred to me on ${formatDate(election.transferDate)}.`,
    ),
    paragraph(
      'Please stamp the enclosed copy with the date on which you received it, and return it to me in the stamped envelope.',
    ),
    { kind: 'signatures', labels: [election.holderName] },
  ] satisfies PdfBlock[];
}

function mailingSteps(records: EntityRecords, { day30, lastTimelyDay }: Election) {
  const grace =
    lastTimelyDay > day30 ? ` A postmark is still on time up to ${formatDate(lastTimelyDay)}.` : '';
  const steps = [
    'Check the statement against your agreement. Write in your taxpayer number and anything else that is blank, then sign and date it.',
    'Make three copies: one for the IRS to stamp, one for the company and one for you.',
    'Address the letter to the IRS office where you file your income tax return. Enclose the signed statement, a copy and a stamped envelope addressed to you.',
    `Send it by ${formatDate(day30)}, which is day 30.${grace} There is no extension.`,
    'Go to the post office counter and use certified mail. Have the receipt postmarked there: a machine postmark can be days later than the day you drop it off.',
    `Give a copy to ${records.entity.name}, and keep yours with the receipt. It is not attached to your tax return.`,
  ];
  return [
    heading('How to mail it (keep this page)'),
    ...steps.map((step, index) => paragraph(`${index + 1}. ${step}`)),
    paragraph(
      'The IRS also takes Form 15620 online. Use one way only. The online form has refused counts over 999,999 and prices with more than two decimal places.',
    ),
    { kind: 'paragraph', text: 'Not legal or tax advice.', small: true },
  ] satisfies PdfBlock[];
}

/** The statement, a cover letter and the mailing steps. The taxpayer number is left for the pen. */
export function electionStatement(
  records: EntityRecords,
  election: Election,
  details: StatementDetails,
): PdfDocument {
  return {
    title: 'Section 83(b) election',
    footer: `Section 83(b) election of ${election.holderName}`,
    blocks: [
      ...statement(records, election, details),
      { kind: 'pageBreak' },
      ...coverLetter(records, election, details),
      { kind: 'pageBreak' },
      ...mailingSteps(records, election),
    ],
  };
}
