import { allCountries, US } from 'country-region-data';
import { z } from 'zod';
import { field, foldText } from '../../common';

export interface Jurisdiction {
  /** As stored: a state's two letters, or a country's name, since `DE` is taken by Delaware. */
  code: string;
  name: string;
}

const [UNITED_STATES, , US_REGIONS] = US;
// Postal regions in which no company is formed under US law.
const NOT_STATES = ['AA', 'AE', 'AP', 'FM', 'MH', 'PW'];
const TERRITORIES = ['AS', 'GU', 'MP', 'PR', 'UM', 'VI'];

/** The 50 states, the District of Columbia and the territories. */
export const US_STATES: Jurisdiction[] = US_REGIONS.filter(
  ([, code]) => !NOT_STATES.includes(code),
).map(([name, code]) => ({ code, name }));

const stateNames = new Map(US_STATES.map(({ code, name }) => [code, name]));

const countries = allCountries
  .filter(([, isoCode]) => !TERRITORIES.includes(isoCode))
  .map(([name, isoCode]) => ({
    name: US_STATES.some((state) => state.name === name) ? `${name} (country)` : name,
    isoCode,
  }));

export const COUNTRIES: Jurisdiction[] = countries.map(({ name }) => ({ code: name, name }));

const EVERYDAY_NAMES = {
  'Washington DC': 'DC',
  'US Virgin Islands': 'VI',
  USA: UNITED_STATES,
  'United States of America': UNITED_STATES,
  UK: 'United Kingdom',
  'England and Wales': 'United Kingdom',
  UAE: 'United Arab Emirates',
  BVI: 'Virgin Islands, British',
  'British Virgin Islands': 'Virgin Islands, British',
  'South Korea': 'Korea, Republic of',
};

const spellingOf = (typed: string) =>
  foldText(typed)
    .replace(/^(?:the )?(?:state|commonwealth) of |^us-|(?<=\w),\s*(?:usa?|united states)$/g, '')
    .replace(/[^a-z]/g, '');

// Later entries win, so a state keeps the two letters that it shares with a country.
const codesBySpelling = new Map(
  [
    ...countries.flatMap(({ name, isoCode }) => [[isoCode, name] as const, [name, name] as const]),
    ...Object.entries(EVERYDAY_NAMES),
    ...US_STATES.flatMap(({ code, name }) => [[code, code] as const, [name, code] as const]),
  ].map(([spelling, code]) => [spellingOf(spelling), code]),
);

/** Reads `de`, `Delaware`, `US-DE` or `germany` as the stored code; null if it names no place. */
export const parseJurisdiction = (typed: string): string | null =>
  codesBySpelling.get(spellingOf(typed)) ?? null;

export const isUsState = (code: string | null): code is string =>
  code !== null && stateNames.has(code);

/** An entity with no jurisdiction yet is taken to be a US one. */
export const isAbroad = (code: string | null) =>
  code !== null && code !== UNITED_STATES && !isUsState(code);

/** `Delaware` for `DE`. Any other text, a country included, is its own name. */
export const jurisdictionName = (code: string) => stateNames.get(code) ?? code;

const place = (isAllowed: (code: string) => boolean, message: string) =>
  field
    .text()
    .transform((typed, context) => {
      const code = parseJurisdiction(typed);
      if (code !== null && isAllowed(code)) return code;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(z.string());

export const jurisdictionField = () =>
  place(() => true, 'Name a US state or a country, such as Delaware, WY or Canada');

export const stateField = () => place(isUsState, 'Name a US state, such as California or CA');
