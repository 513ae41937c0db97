import {
  Card,
  open,
  Page,
  Section,
  Text,
  type EntitySection,
  type EntityTabProps,
} from '@/components';
import { entityLink, entityText, fieldLink } from '@/features/entities';
import { RecentHistory } from '@/features/history';
import { ownerAddOptions, OwnersSection } from '@/features/ownership';
import { t } from '../../strings';
import { FactsSection } from './FactsSection';
import { MissingSection } from './MissingSection';
import { NamesSection } from './NamesSection';
import { NextDeadlines, PressingDeadline } from './NextDeadlines';
import { RegistrationsSection } from './RegistrationsSection';
import { TaxPosition } from './TaxPosition';
import { Warnings } from './Warnings';

function OverviewTab({ records, header }: EntityTabProps) {
  const { id, notes, ein, status } = records.entity;
  // A record that was just begun has little to look up, and its owners are the next step.
  const ownersLead = records.grants.length === 0 && ein === null && status === 'active';
  return (
    <Page>
      {header}
      <Warnings records={records} />
      <PressingDeadline entityId={id} />
      {ownersLead && <OwnersSection records={records} />}
      <FactsSection records={records} />
      <NextDeadlines entityId={id} />
      {!ownersLead && <OwnersSection records={records} />}
      <TaxPosition records={records} />
      <MissingSection records={records} />
      <RegistrationsSection records={records} />
      <NamesSection records={records} />
      {notes && (
        <Section
          title={entityText('field.notes')}
          action={{
            label: t('facts.edit'),
            online: true,
            onPress: () => open(fieldLink(id, 'notes')),
          }}
        >
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <RecentHistory records={records} />
    </Page>
  );
}

export const overviewSection: EntitySection = {
  key: 'overview',
  label: t('tab'),
  Tab: OverviewTab,
  addOptions: (records) => {
    const to = (page: string) => ({
      online: true,
      onPress: () => open(entityLink(records.entity.id, page)),
    });
    return [
      ...ownerAddOptions(records),
      { label: t('add.fact'), help: t('add.factHelp'), icon: 'barcode', ...to('entity-facts/new') },
      {
        label: t('add.name'),
        help: t('add.nameHelp'),
        icon: 'pricetag',
        ...to('entity-names/new'),
      },
    ];
  },
};
