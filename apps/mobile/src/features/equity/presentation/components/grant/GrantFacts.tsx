import {
  formatDate,
  formatMoney,
  formatNumber,
  formatPrice,
  indexById,
} from '@entitybook/core/common';
import {
  isOptionKind,
  kindOf,
  priceOf,
  valueOfHoldings,
  type Grant,
  type GrantStanding,
} from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { Fact, open, RowGroup, Section } from '@/components';
import { useToday } from '@/infrastructure/store';
import { linkIn } from '../../../domain/links';
import { stringsFor } from '../../../strings';

interface GrantFactsProps {
  records: EntityRecords;
  grant: Grant;
  standing: GrantStanding;
}

export function GrantFacts({ records, grant, standing }: GrantFactsProps) {
  const t = stringsFor(records);
  const {
    price,
    unexercised,
    exercisable,
    lastDayToExercise: lastDay,
    departure,
    holdings,
  } = standing;
  const {
    vestingMonths,
    cliffMonths,
    vestingStart,
    grantDate,
    certificateNumber,
    boardApprovalDate,
    notes,
  } = grant;
  const kind = kindOf(grant);
  const value = valueOfHoldings(records, holdings, useToday());
  const originalPrice = priceOf(grant);
  const pool = indexById(records.optionPools).get(grant.optionPoolId ?? '');
  return (
    <Section title={t('grant.details')}>
      <RowGroup>
        <Fact label={t('grantForm.date')} value={formatDate(grantDate)} />
        {price !== null && (
          <Fact
            label={t(isOptionKind(kind) ? 'grant.strike' : 'grant.price')}
            value={formatPrice(price)}
            detail={
              originalPrice && originalPrice !== price
                ? t('grant.adjusted', { price: formatPrice(originalPrice) })
                : null
            }
          />
        )}
        {grant.hurdlePrice !== null && (
          <Fact label={t('grantForm.hurdle')} value={formatPrice(grant.hurdlePrice)} />
        )}
        {value && holdings.length > 0 && (
          <Fact
            label={t('holder.value')}
            value={formatMoney(value)}
            detail={t(unexercised > 0 ? 'holder.netValueHelp' : 'holder.valueHelp')}
          />
        )}
        {unexercised > 0 && (
          <Fact
            label={t('grant.exercisable')}
            value={formatNumber(exercisable)}
            detail={t('grant.unexercised', { count: unexercised })}
          />
        )}
        {unexercised > 0 && lastDay && (
          <Fact
            label={t('grant.lastDay')}
            value={formatDate(lastDay)}
            detail={departure && kind === 'iso' ? t('grant.lastIsoDay') : null}
            onPress={
              departure ? () => open(linkIn(records, `departures/${departure.id}`)) : undefined
            }
          />
        )}
        {vestingMonths && grant.tranches.length === 0 ? (
          <Fact
            label={t('grant.terms')}
            value={t('grant.termsValue', {
              months: vestingMonths,
              date: formatDate(vestingStart ?? grantDate),
            })}
            detail={cliffMonths ? t('grant.cliff', { months: cliffMonths }) : null}
          />
        ) : null}
        {pool && <Fact label={t('grantForm.pool')} value={pool.name} />}
        {certificateNumber && (
          <Fact copy label={t('fields.certificate')} value={certificateNumber} />
        )}
        {boardApprovalDate && (
          <Fact label={t('grantForm.approval')} value={formatDate(boardApprovalDate)} />
        )}
        {notes && <Fact label={t('fields.notes')} value="" detail={notes} />}
      </RowGroup>
    </Section>
  );
}
