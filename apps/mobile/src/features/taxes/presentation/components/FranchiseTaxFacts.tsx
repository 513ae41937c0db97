import { formatMoney } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import { FRANCHISE_TAX_NEEDS, franchiseTaxOf } from '@entitybook/core/taxes';
import { Button, Inline, Notice, open, RowGroup, Section } from '@/components';
import { stateFiguresLink } from '../../domain/links';
import { t } from '../../strings';
import { FigureFact } from './FigureFact';

export function FranchiseTaxFacts({ records, year }: { records: EntityRecords; year: number }) {
  const { byAuthorizedShares, byAssumedPar, tax, saving, needs } = franchiseTaxOf(records, year);
  const { id } = records.entity;
  const edit = () => open(stateFiguresLink(id, year));
  const remedy =
    needs === 'gross_assets'
      ? { label: t('delaware.enterAssets'), online: true, onPress: edit }
      : { label: t('delaware.openEquity'), onPress: () => open(`/entities/${id}?tab=equity`) };
  return (
    <Section
      title={t('delaware.title')}
      action={needs ? undefined : { label: t('delaware.assets'), online: true, onPress: edit }}
    >
      {needs !== 'share_classes' && (
        <RowGroup>
          <FigureFact figure={byAuthorizedShares} />
          {byAssumedPar && <FigureFact figure={byAssumedPar} />}
          {!needs && <FigureFact figure={tax} />}
        </RowGroup>
      )}
      {saving.gt(0) && (
        <Notice tone="success" message={t('delaware.saving', { amount: formatMoney(saving) })} />
      )}
      {needs && (
        <Notice tone="warning" message={`${FRANCHISE_TAX_NEEDS[needs]}.`}>
          <Inline>
            <Button compact {...remedy} />
          </Inline>
        </Notice>
      )}
    </Section>
  );
}
