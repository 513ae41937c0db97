import type { EntityRecords } from '@entitybook/core/records';
import { useState } from 'react';
import {
  EmptyState,
  open,
  PageList,
  RowCard,
  SearchBar,
  Section,
  Text,
  type EntitySection,
  type EntityTabProps,
} from '@/components';
import { entityLink } from '@/features/entities';
import { useToday } from '@/infrastructure/store';
import { FORMER_HEADING, roleOf, rosterOf } from '../../domain/roster';
import { t } from '../../strings';
import { memberLook } from './member-look';
import { MemberChips } from './MemberChips';

const LONGEST_UNSEARCHED_LIST = 8;

const addAction = ({ entity }: EntityRecords) =>
  ({
    label: t('add'),
    icon: 'person-add',
    online: true,
    onPress: () => open(entityLink(entity.id, 'members/new')),
  }) as const;

function PeopleTab({ records, header }: EntityTabProps) {
  const today = useToday();
  const [search, setSearch] = useState('');
  const { members } = records;
  return (
    <PageList
      items={rosterOf(members, search, today)}
      keyOf={(item) => (item === FORMER_HEADING ? item : item.id)}
      shapeOf={(item) => typeof item}
      header={
        <>
          {header}
          {members.length > 0 && <Section title={t('tab')} action={addAction(records)} />}
          {(members.length > LONGEST_UNSEARCHED_LIST || search !== '') && (
            <SearchBar label={t('search')} value={search} onChange={setSearch} />
          )}
        </>
      }
      renderItem={(item) =>
        item === FORMER_HEADING ? (
          <Section quiet title={t('former')} />
        ) : (
          <RowCard
            {...memberLook(item, today)}
            title={item.name}
            meta={roleOf(item)}
            trailing={<MemberChips member={item} />}
            onPress={() => open(entityLink(item.entityId, `people/${item.id}`))}
          />
        )
      }
      empty={
        members.length > 0 ? (
          <Text tone="muted" align="center">
            {t('noMatches')}
          </Text>
        ) : (
          <EmptyState
            icon="people"
            title={t('empty.title')}
            help={t('empty.help')}
            action={addAction(records)}
          />
        )
      }
    />
  );
}

export const peopleSection: EntitySection = {
  key: 'people',
  label: t('tab'),
  Tab: PeopleTab,
  addOptions: (records) => [
    { ...addAction(records), label: t('option'), help: t('addHelp'), tone: 'accent' },
  ],
};
