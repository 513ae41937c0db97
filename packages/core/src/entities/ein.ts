import type { Portfolio } from '../records';
import { einField } from './schemas';

/** The IRS's table of valid prefixes leaves these out; checked 2027-01-06. It can grow. */
const UNISSUED_PREFIXES = '00 07 08 09 17 18 19 28 29 49 69 70 78 79 89 96 97'.split(' ');

const einSchema = einField();

/** `01-2345678`. */
export const formatEin = (ein: string) => `${ein.slice(0, 2)}-${ein.slice(2)}`;

/** Reasons to look at an EIN again. None of them stops a save. */
export function einWarnings(portfolio: Portfolio, typed: unknown, entityId?: string): string[] {
  const ein = einSchema.safeParse(typed).data;
  if (!ein) return [];
  const prefix = ein.slice(0, 2);
  const sharedWith = portfolio.entities
    .filter(({ entity }) => entity.ein === ein && entity.id !== entityId)
    .map(({ entity }) => entity.name);
  return [
    ...(sharedWith.length > 0 ? [`This EIN is also on ${sharedWith.join(' and ')}`] : []),
    ...(UNISSUED_PREFIXES.includes(prefix)
      ? [`The IRS does not issue EINs that start with ${prefix}`]
      : []),
  ];
}
