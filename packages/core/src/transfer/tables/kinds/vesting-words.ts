interface Schedule {
  vestingMonths: number | null;
  cliffMonths: number | null;
  vestingEveryMonths: number | null;
}

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const NO_VESTING =
  /^(?:no(?: vesting)?|(?:fully |100% )?vested(?: at grant)?|immediate(?:ly)?(?: vesting)?)$/;
const SPAN = String.raw`(\d+(?:\.\d+)?) ?(y(?:ea)?rs?|y|months?|mos?|m)\b`;
const CLIFF = new RegExp(`${SPAN} cliff|cliff(?: of| at| after|:)? ${SPAN}`);
const STEPS = { monthly: 1, quarterly: 3, annually: 12, annual: 12, yearly: 12 };
const FILLER =
  /\b(?:vesting|vests?|schedule|standard|default|over|with|w|and|a|then|no cliff)\b|[\s,;:/()+&.]/g;

const monthsIn = (count: string, unit: string) => Number(count) * (unit.startsWith('y') ? 12 : 1);

/** Reads `4 years, 1 year cliff`, `1/48 monthly` or `48/12`. Null unless every word is understood. */
export function parseVestingWords(typed: string): Schedule | null {
  let rest = typed
    .toLowerCase()
    .replace(/[-–]/g, ' ')
    .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.indexOf(word) + 1 || word));
  const take = (pattern: RegExp) => {
    const found = pattern.exec(rest);
    rest = rest.replace(pattern, ' ');
    return found?.slice(1).filter((part) => part !== undefined);
  };
  const schedule: Schedule = { vestingMonths: null, cliffMonths: null, vestingEveryMonths: null };
  if (NO_VESTING.test(rest)) return schedule;

  // A bare 4 is more likely years than months, so only a year or more passes without a unit.
  const bare = /^(\d{2,3})(?: ?\/ ?(\d+))?$/.exec(rest);
  if (bare && Number(bare[1]) >= 12) {
    return { ...schedule, vestingMonths: Number(bare[1]), cliffMonths: Number(bare[2]) || null };
  }

  const cliff = take(CLIFF);
  const step = take(/\b(monthly|quarterly|annually|annual|yearly)\b/)?.[0] as keyof typeof STEPS;
  const fraction = step ? take(/\b1\/(\d+)(?:th)?\b/) : undefined;
  const length = take(new RegExp(SPAN));
  const months = new Set([
    ...(fraction ? [Number(fraction[0]) * STEPS[step]] : []),
    ...(length ? [monthsIn(length[0]!, length[1]!)] : []),
  ]);
  if (months.size !== 1 || rest.replace(FILLER, '')) return null;
  return {
    vestingMonths: [...months][0]!,
    cliffMonths: (cliff && monthsIn(cliff[0]!, cliff[1]!)) || null,
    vestingEveryMonths: step ? STEPS[step] : null,
  };
}
