import { formatDate, localDateOf } from '@entitybook/core/common';
import { describeEntry, type DescribedChange } from '@entitybook/core/history';
import type { EntityRecords, HistoryEntry } from '@entitybook/core/records';
import { format } from 'date-fns/format';
import { Column, present, Row, Sheet, Text } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';

const LOOKS = {
  created: { icon: 'add', tone: 'success' },
  updated: { icon: 'pencil', tone: 'accent' },
  deleted: { icon: 'trash', tone: 'danger' },
} as const;

const MOST_CHANGES_IN_ROW = 3;

function whenOf({ at }: HistoryEntry) {
  const moment = new Date(at);
  return `${formatDate(localDateOf(moment))}, ${format(moment, 'p')}`;
}

const oldAndNew = ({ from, to }: DescribedChange) =>
  `${from ?? t('emptyValue')} → ${to ?? t('emptyValue')}`;

function showChanges(title: string, meta: string, changes: DescribedChange[], isUpdate: boolean) {
  void present((close) => (
    <Sheet title={title} onClose={close}>
      <Text variant="meta">{meta}</Text>
      {changes.map((change) => (
        <Column key={change.label} gap="none">
          <Text variant="label" tone="muted">
            {change.label}
          </Text>
          <Text selectable>{isUpdate ? oldAndNew(change) : (change.to ?? change.from)}</Text>
        </Column>
      ))}
    </Sheet>
  ));
}

/** One change in short. A tap shows all its values in full. */
export function HistoryRow({ entry, records }: { entry: HistoryEntry; records: EntityRecords }) {
  const { kind, title, changes } = describeEntry(entry, records, usePortfolio());
  const action = t(`action.${entry.action}`, { kind });
  const when = whenOf(entry);
  const isUpdate = entry.action === 'updated';
  const listed = isUpdate ? changes : [];
  return (
    <Row
      {...LOOKS[entry.action]}
      title={action}
      onPress={
        changes.length > 0
          ? () => showChanges(action, `${title} · ${when}`, changes, isUpdate)
          : undefined
      }
      testID="history-entry"
    >
      <Text variant="label">{title}</Text>
      {listed.slice(0, MOST_CHANGES_IN_ROW).map((change) => (
        <Text
          key={change.label}
          variant="meta"
          tone="plain"
          numberOfLines={2}
        >{`${change.label}: ${oldAndNew(change)}`}</Text>
      ))}
      {listed.length > MOST_CHANGES_IN_ROW && (
        <Text variant="meta">{t('more', { count: listed.length - MOST_CHANGES_IN_ROW })}</Text>
      )}
      <Text variant="meta">{when}</Text>
    </Row>
  );
}
