import { formatMoney, formatPercent, type IsoDate } from '@entitybook/core/common';
import { memberName, percentAtCap, safeStatus, type Safe } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { useState } from 'react';
import { Button, Chip, open, Row, RowGroup, Section, Text } from '@/components';
import { linkIn } from '../../../domain/links';
import { stringsFor, t } from '../../../strings';

const SHOWN_AT_A_TIME = 10;

interface SafesProps {
  records: EntityRecords;
  asOf: IsoDate;
}

function SafeRow({ records, asOf, safe }: SafesProps & { safe: Safe }) {
  const status = safeStatus(records, safe, asOf);
  const amount = formatMoney(safe.amount);
  const cap = safe.postMoneyCap;
  const label =
    status === 'open' && cap
      ? t('safes.about', { percent: formatPercent(percentAtCap(safe.amount, cap)) })
      : t(`safes.${status}`);
  return (
    <Row
      icon="cash-outline"
      tone="success"
      title={memberName(records, safe.memberId)}
      meta={
        cap ? t('safes.capped', { amount, cap: formatMoney(cap) }) : t('safes.uncapped', { amount })
      }
      trailing={<Chip label={label} tone={status === 'open' ? 'accent' : 'neutral'} />}
      onPress={() => open(linkIn(records, `safes/${safe.id}`))}
    />
  );
}

export function SafesSection(props: SafesProps) {
  const { safes } = props.records;
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  return (
    <Section title={t('safes.title')}>
      <RowGroup>
        {safes.slice(0, shown).map((safe) => (
          <SafeRow key={safe.id} safe={safe} {...props} />
        ))}
      </RowGroup>
      {safes.length > shown && (
        <Button
          variant="ghost"
          compact
          label={t('safes.more')}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
      <Text variant="meta">{stringsFor(props.records)('safes.help')}</Text>
    </Section>
  );
}
