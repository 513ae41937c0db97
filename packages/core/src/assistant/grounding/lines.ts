import { formatNumber } from '../../common';

/** Keeps one long list from pushing the other sections past the cap. */
const MOST_LINES = 100;

type Part = string | false | null | undefined;

export const line = (...parts: Part[]) => parts.filter(Boolean).join('; ');

export const labelled = (label: string, value: Part) => value && `${label}: ${value}`;

export const inWords = (code: string) => code.replace(/_/g, ' ');

/** A titled list, or nothing if it is empty. A list that was cut says so. */
export function section<Item>(
  title: string,
  items: readonly Item[],
  describe: (item: Item) => string,
): string {
  if (items.length === 0) return '';
  const lines = items.slice(0, MOST_LINES).map(describe);
  const left = items.length - lines.length;
  if (left > 0) lines.push(`${formatNumber(left)} more are not listed here`);
  return `## ${title}\n${lines.map((text) => `- ${text}\n`).join('')}\n`;
}

export const factSection = (title: string, facts: Part[]) =>
  section(title, facts.filter(Boolean), String);
