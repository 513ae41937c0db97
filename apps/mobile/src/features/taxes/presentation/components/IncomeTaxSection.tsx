import type { ReactNode } from 'react';
import { formatMoney } from '@entitybook/core/common';
import { planLink, standingOf, taxJurisdictionName, type Assessment } from '@entitybook/core/taxes';
import { Chip, Column, open, ProgressBar, Row, RowCard, RowGroup, Section } from '@/components';
import { useToday } from '@/infrastructure/store';
import { SPACE } from '@/infrastructure/theme';
import { newStateLink, yearFormLink } from '../../domain/links';
import { t } from '../../strings';

function PlanRow({ assessment }: { assessment: Assessment }) {
  const { paid, required, shortfall } = standingOf(assessment, useToday());
  const { jurisdiction, tax, needsRate, isClosed } = assessment;
  const isBehind = shortfall.gt(0) && !isClosed;
  const progress = t('income.paidOf', { paid: formatMoney(paid), required: formatMoney(required) });
  return (
    <Row
      icon={assessment.harbor ? 'business-outline' : 'map-outline'}
      title={taxJurisdictionName(jurisdiction)}
      meta={needsRate ? null : required.gt(0) ? progress : t('income.noInstallments')}
      trailing={
        needsRate ? <Chip label={t('income.needsRate')} tone="warning" /> : formatMoney(tax.amount)
      }
      onPress={() => open(planLink(assessment))}
    >
      {required.gt(0) && (
        <Column gap="sm" style={{ marginTop: SPACE.sm }}>
          <ProgressBar
            label={progress}
            fraction={paid.div(required).toNumber()}
            tone={isBehind ? 'warning' : 'success'}
          />
          {isBehind && (
            <Chip label={t('income.behind', { amount: formatMoney(shortfall) })} tone="warning" />
          )}
        </Column>
      )}
    </Row>
  );
}

interface IncomeTaxSectionProps {
  entityId: string | null;
  year: number;
  assessments: Assessment[];
  /** The payer's figures for the year have been entered. */
  isPlanned: boolean;
  children?: ReactNode;
}

/** A payer's income taxes for one year, each leading to its installments and payments. */
export function IncomeTaxSection(props: IncomeTaxSectionProps) {
  const { entityId, year, assessments, isPlanned, children } = props;
  const edit = () => open(yearFormLink(entityId, year));
  return (
    <Section
      title={t('income.title')}
      action={isPlanned ? { label: t('edit'), online: true, onPress: edit } : undefined}
    >
      {!isPlanned && (
        <RowCard
          online
          icon="calculator-outline"
          tone="accent"
          title={t('income.plan', { year })}
          meta={t(entityId ? 'income.planHelp' : 'income.mineHelp')}
          onPress={edit}
        />
      )}
      {children}
      {(isPlanned || assessments.length > 0) && (
        <RowGroup>
          {assessments.map((assessment) => (
            <PlanRow key={assessment.jurisdiction} assessment={assessment} />
          ))}
          <Row
            online
            icon="add"
            tone="accent"
            title={t('income.addState')}
            meta={entityId && t('income.addStateHelp')}
            onPress={() => open(newStateLink(entityId, year))}
          />
        </RowGroup>
      )}
    </Section>
  );
}
