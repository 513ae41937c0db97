import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { allCountries } from 'country-region-data';
import { isUsState, parseJurisdiction } from '../../entities/schemas';
import type { MemberRole } from '../../people/schemas';

export const checksumOf = (bytes: Uint8Array) => bytesToHex(md5(bytes));

export const RELATIONSHIPS: Record<MemberRole, string> = {
  other: 'OTHER',
  founder: 'FOUNDER',
  advisor: 'ADVISOR',
  director: 'BOARD_MEMBER',
  officer: 'OFFICER',
  contractor: 'CONSULTANT',
  employee: 'EMPLOYEE',
  manager: 'EXECUTIVE',
  llc_member: 'OTHER',
  investor: 'INVESTOR',
};

export function roleOf(relationship = ''): MemberRole {
  const current = relationship.replace(/^(?:EX|NON_US)_/, '').replace('EXECUTIVE', 'OFFICER');
  const [role = 'other'] = Object.entries(RELATIONSHIPS).find(([, name]) => name === current) ?? [];
  return role as MemberRole;
}

/** A country named like a state, as Georgia is, is stored with a suffix. */
function storedCountry(name: string) {
  const code = parseJurisdiction(name);
  return isUsState(code) ? (parseJurisdiction(`${name} (country)`) ?? code) : code;
}

export function placeOf(jurisdiction: string) {
  if (isUsState(jurisdiction)) return { country: 'US', subdivision: jurisdiction };
  const [, country] = allCountries.find(([name]) => storedCountry(name) === jurisdiction)!;
  return { country, subdivision: undefined };
}

export function jurisdictionOf(country = '', subdivision = ''): string | null {
  const state = parseJurisdiction(subdivision);
  if (country === 'US' && isUsState(state)) return state;
  const [name] = allCountries.find(([, code]) => code === country) ?? [];
  return name ? storedCountry(name) : null;
}
