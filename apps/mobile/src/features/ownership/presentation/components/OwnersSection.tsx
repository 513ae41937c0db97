import { canUsePercentages, usesPercentages } from '@entitybook/core/equity';
import { directShares, ineligibleHolders, myShareOf } from '@entitybook/core/ownership';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  Card,
  Fact,
  Notice,
  open,
  Row,
  RowGroup,
  Section,
  Text,
  type Action,
  type SheetOption,
} from '@/components';
import { entityLink, tabLink } from '@/features/entities';
import { memberLook } from '@/features/people';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { formatFraction } from '../../domain/percent';
import { t } from '../../strings';

const MOST_OWNERS_LISTED = 5;

const suitsPercentages = (records: EntityRecords) =>
  usesPercentages(records) ||
  (canUsePercentages(records) && ['LLC', 'LP', 'other'].includes(records.entity.type));

/** Where this entity's owners are entered: as percentages, as founders, or in its cap table. */
export function ownersAction(records: EntityRecords): Action {
  const { id } = records.entity;
  const to = (link: string) => () => open(link);
  if (suitsPercentages(records)) {
    const label = t(records.grants.length > 0 ? 'owners.edit' : 'owners.enterPercentages');
    return { label, online: true, onPress: to(entityLink(id, 'owners')) };
  }
  return records.shareClasses.length === 0
    ? { label: t('owners.setUpFounders'), online: true, onPress: to(entityLink(id, 'quick-setup')) }
    : { label: t('owners.capTable'), onPress: to(tabLink(id, 'equity')) };
}

export const ownerAddOptions = (records: EntityRecords): SheetOption[] =>
  suitsPercentages(records)
    ? [
        {
          ...ownersAction(records),
          label: t('owners.option'),
          help: t('owners.optionHelp'),
          icon: 'git-network',
          tone: 'accent',
        },
      ]
    : [];

export function HolderWarning({ records }: { records: EntityRecords }) {
  const names = ineligibleHolders(usePortfolio(), records, useToday()).map((member) => member.name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('sCorporation.title')}
      message={t('sCorporation.message', { names: names.join('; ') })}
    />
  );
}

function OwnerList({ records }: { records: EntityRecords }) {
  const today = useToday();
  const { id } = records.entity;
  const shares = directShares(records, today);
  const mine = myShareOf(usePortfolio(), id, today);
  const unlisted = shares.length - MOST_OWNERS_LISTED;
  return (
    <RowGroup testID="owners">
      {shares.slice(0, MOST_OWNERS_LISTED).map(({ member, fraction }) => (
        <Row
          key={member.id}
          {...memberLook(member, today)}
          title={member.name}
          meta={member.isMe ? t('owners.you') : member.linkedEntityId && t('owners.yourEntity')}
          trailing={formatFraction(fraction)}
          onPress={() => open(entityLink(id, `people/${member.id}`))}
        />
      ))}
      {unlisted > 0 && (
        <Row
          title={t('owners.more', { count: unlisted })}
          onPress={() => open(tabLink(id, 'equity'))}
        />
      )}
      {shares.some(({ member }) => member.linkedEntityId) && (
        <Fact
          label={t('owners.myShare')}
          value={formatFraction(mine)}
          onPress={() => open('/ownership')}
        />
      )}
    </RowGroup>
  );
}

export function OwnersSection({ records }: { records: EntityRecords }) {
  const hasOwners = directShares(records, useToday()).length > 0;
  if (!hasOwners && records.entity.type === 'nonprofit') return null;
  const action = ownersAction(records);
  return (
    <Section title={t('owners.title')} action={hasOwners ? action : undefined}>
      {hasOwners ? (
        <>
          <OwnerList records={records} />
          {!usesPercentages(records) && <Text variant="meta">{t('owners.basis')}</Text>}
        </>
      ) : (
        <Card>
          <Text tone="muted">{t('owners.noneHelp')}</Text>
          <Button variant="secondary" icon="people" {...action} />
        </Card>
      )}
    </Section>
  );
}
