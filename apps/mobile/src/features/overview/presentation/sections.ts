import type { EntitySection } from '@/components';
import { complianceSection } from '@/features/compliance';
import { equitySection } from '@/features/equity';
import { minutesSection } from '@/features/minutes';
import { peopleSection } from '@/features/people';
import { taxesSection } from '@/features/taxes';
import { documentsSection } from '@/features/vault';
import { overviewSection } from './components/OverviewTab';

/** The sub-tabs of an entity, in order. */
export const SECTIONS: [EntitySection, ...EntitySection[]] = [
  overviewSection,
  peopleSection,
  documentsSection,
  complianceSection,
  equitySection,
  taxesSection,
  minutesSection,
];
