import { formatDate, formatPrice, type IsoDate } from '@entitybook/core/common';
import {
  className,
  isValuationStale,
  valuationGoodUntil,
  type Valuation,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { open, Row, Text } from '@/components';
import { linkIn } from '../../domain/links';
import { stringsFor } from '../../strings';

interface ValuationRowProps {
  records: EntityRecords;
  valuation: Valuation;
  /** For the one in force: the day on which to judge its age. */
  judgedOn?: IsoDate;
}

export function ValuationRow({ records, valuation, judgedOn }: ValuationRowProps) {
  const t = stringsFor(records);
  const { id, date, method, pricePerShare, shareClassId } = valuation;
  const isStale = judgedOn !== undefined && isValuationStale(date, judgedOn);
  return (
    <Row
      icon="trending-up-outline"
      tone={isStale ? 'warning' : judgedOn ? 'success' : 'neutral'}
      title={t('valuations.price', { price: formatPrice(pricePerShare) })}
      meta={[formatDate(date), method, shareClassId && className(records, shareClassId)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => open(linkIn(records, `valuations/${id}`))}
    >
      {judgedOn && (
        <Text variant="meta" tone={isStale ? 'warning' : 'muted'}>
          {isStale
            ? t('valuations.stale')
            : t('valuations.goodUntil', { date: formatDate(valuationGoodUntil(date)) })}
        </Text>
      )}
    </Row>
  );
}
