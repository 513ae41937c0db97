import type { EntitySection } from '@/components';
import { equitySection } from '@/features/equity';
import { peopleSection } from '@/features/people';
import { taxesSection } from '@/features/taxes';
import { documentsSection } from '@/features/vault';
import { overviewSection } from './components/OverviewTab';

/** The sub-tabs of an entity, in order. */
export const SECTIONS: [EntitySection, ...EntitySection[]] = [
  overviewSection,
  peopleSection,
  documentsSection,
  equitySection,
  taxesSection,
];
