import type { Fields } from '@entitybook/core/records';
import type { ReactElement } from 'react';
import { t } from '../../strings';
import { AgentFields } from './AgentFields';
import { AddressFields, NoteFields, StandingFields } from './DetailFields';
import { TaxFields } from './TaxFields';

interface FieldGroup {
  label: string;
  fields: (keyof Fields<'entities'>)[];
  /** Folded under the basic fields. */
  content: ReactElement;
  /** As a form of its own, where that differs. */
  alone?: ReactElement;
}

/** The parts of the entity form that open on demand. A link to a field opens only its part. */
export const FIELD_GROUPS: FieldGroup[] = [
  {
    label: t('group.agent'),
    fields: [
      'fileNumber',
      'registeredAgent',
      'agentAddress',
      'agentEmail',
      'agentPhone',
      'agentRenewalDate',
    ],
    content: <AgentFields withName={false} />,
    alone: <AgentFields withName />,
  },
  {
    label: t('group.tax'),
    fields: ['taxClassifications', 'fiscalYearEndMonth'],
    content: <TaxFields />,
  },
  {
    label: t('group.addresses'),
    fields: ['principalAddress', 'mailingAddress'],
    content: <AddressFields />,
  },
  {
    label: t('group.standing'),
    fields: ['standing', 'standingCheckedDate'],
    content: <StandingFields />,
  },
  { label: t('group.notes'), fields: ['notes', 'trackFrom'], content: <NoteFields /> },
];
