import { hasUnits } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { defineStrings } from '@/infrastructure/localization';
import { electionStrings } from './elections';
import { formStrings } from './forms';
import { viewStrings } from './views';

export const t = defineStrings('equity', {
  ...viewStrings,
  ...formStrings,
  ...electionStrings,
  words: {
    corporation: {
      share: 'share',
      shares: 'shares',
      Share: 'Share',
      Shares: 'Shares',
      holder: 'holder',
      Holder: 'Holder',
    },
    llc: {
      share: 'unit',
      shares: 'units',
      Share: 'Unit',
      Shares: 'Units',
      holder: 'member',
      Holder: 'Member',
    },
  },
});

const WORDS = ['share', 'shares', 'Share', 'Shares', 'holder', 'Holder'] as const;

function speaking(kind: 'corporation' | 'llc'): typeof t {
  const words = Object.fromEntries(WORDS.map((word) => [word, t(`words.${kind}.${word}`)]));
  return (key, values) => t(key, { ...words, ...values });
}

const forCorporation = speaking('corporation');
const forLlc = speaking('llc');

/** The lookup for one entity: an LLC's screens say units and members. */
export const stringsFor = (records: EntityRecords) => (hasUnits(records) ? forLlc : forCorporation);
