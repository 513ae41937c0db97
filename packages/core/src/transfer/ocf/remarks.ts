/** What the format has no field for travels in its `comments`, as sentences that we read back. */
const OPENINGS = {
  kind: 'Kind of holding: ',
  hurdlePrice: 'Hurdle per unit, in USD: ',
  isOpeningBalance: 'Opening balance, carried over without its history',
  isPercentage: 'Stands for plain percentages: 10,000 units are 1%',
  election83bFiled: '83(b) election filed on ',
  election83bOutcome: '83(b) election not filed; outcome: ',
  needs83b: 'Has an 83(b) deadline: ',
  vestedOnly: 'Takes vested shares only',
  keptInTreasury: 'Kept in treasury',
  restOutstanding: 'The rest of the warrant stays outstanding',
  fromPlan: 'Granted from the plan ',
  earlyExercise: 'May be exercised before it vests',
  departure: 'Left, and could exercise until: ',
  followsDeparture: 'Follows from the holder’s departure',
  vestsAs: 'Goes on vesting as security ',
  method: 'Method: ',
} as const;

type Remark = keyof typeof OPENINGS;

/** A list gives one comment for each item; `true` gives the sentence alone. */
export function remarks(given: Partial<Record<Remark, string | string[] | boolean | null>>) {
  const comments = Object.entries(given).flatMap(([remark, values]) =>
    [values].flat().flatMap((value) => {
      return value ? OPENINGS[remark as Remark] + (value === true ? '' : value) : [];
    }),
  );
  return comments.length > 0 ? comments : undefined;
}

interface Commented {
  comments: string[];
}

export const readRemarks = ({ comments }: Commented, remark: Remark) =>
  comments
    .filter((comment) => comment.startsWith(OPENINGS[remark]))
    .map((comment) => comment.slice(OPENINGS[remark].length));

export const hasRemark = (item: Commented, remark: Remark) => readRemarks(item, remark).length > 0;

/** The comments that someone else wrote. */
export const otherComments = ({ comments }: Commented) =>
  comments.filter((comment) => !Object.values(OPENINGS).some((start) => comment.startsWith(start)));
