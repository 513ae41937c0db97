import { foldText, memoize } from '../common';
import type { EntityRecords, Portfolio } from '../records';
import { formatEin } from './ein';
import { registrationsOf } from './registrations';
import type { EntityStatus, EntityType } from './schemas';

export interface EntityQuery {
  text?: string;
  status?: EntityStatus | null;
  type?: EntityType | null;
  /** Formed or qualified there. */
  jurisdiction?: string | null;
}

export interface SearchMatch {
  kind: 'name' | 'former' | 'dba' | 'ein' | 'fileNumber' | 'fact' | 'person';
  text: string;
}

export interface SearchResult {
  records: EntityRecords;
  /** Why the text found it; null when there was no text. */
  match: SearchMatch | null;
}

/** Without punctuation, so `L.L.C.` finds `LLC` and an EIN is found with or without its dash. */
const searchKey = (text: string) => foldText(text).replace(/[.,'’"()/#\u2010-\u2015-]/g, '');

export function byName(a: { name: string }, b: { name: string }): number {
  const [first, second] = [foldText(a.name), foldText(b.name)];
  return first < second ? -1 : first > second ? 1 : 0;
}

const searchTerms = memoize((records: EntityRecords) => {
  const { entity, entityNames, entityFacts, members } = records;
  const terms: { kind: SearchMatch['kind']; text: string | null }[] = [
    { kind: 'name', text: entity.name },
    ...entityNames.map(({ kind, name }) => ({ kind, text: name })),
    { kind: 'ein', text: entity.ein && formatEin(entity.ein) },
    ...registrationsOf(records).map(({ row }) => ({
      kind: 'fileNumber' as const,
      text: row.fileNumber,
    })),
    ...entityFacts.map(({ label, value }) => ({
      kind: 'fact' as const,
      text: `${label}: ${value}`,
    })),
    ...members.map(({ name }) => ({ kind: 'person' as const, text: name })),
  ];
  return terms.flatMap(({ kind, text }) => (text ? [{ kind, text, key: searchKey(text) }] : []));
});

const sortedByName = memoize((entities: Portfolio['entities']) =>
  [...entities].sort((a, b) => byName(a.entity, b.entity)),
);

/** Where it was formed, and each state in which it is or will be qualified. */
export const jurisdictionsOf = (records: EntityRecords) =>
  registrationsOf(records).flatMap(({ jurisdiction, status }) =>
    jurisdiction && status !== 'withdrawn' ? [jurisdiction] : [],
  );

function passesFilters(records: EntityRecords, { status, type, jurisdiction }: EntityQuery) {
  return (
    (!status || records.entity.status === status) &&
    (!type || records.entity.type === type) &&
    (!jurisdiction || jurisdictionsOf(records).includes(jurisdiction))
  );
}

/** Entities in order of name, with those found by their own name first. */
export function searchEntities(portfolio: Portfolio, query: EntityQuery): SearchResult[] {
  const entities = sortedByName(portfolio.entities).filter((each) => passesFilters(each, query));
  const words = searchKey(query.text ?? '').match(/\S+/g);
  if (!words) return entities.map((records) => ({ records, match: null }));
  return entities
    .flatMap((records) => {
      const term = searchTerms(records).find(({ key }) =>
        words.every((word) => key.includes(word)),
      );
      return term ? [{ records, match: { kind: term.kind, text: term.text } }] : [];
    })
    .sort((a, b) => Number(b.match.kind === 'name') - Number(a.match.kind === 'name'));
}
