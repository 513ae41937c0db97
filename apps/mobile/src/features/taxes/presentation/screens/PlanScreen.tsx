import {
  assessmentsOf,
  planItems,
  standingOf,
  taxAdjective,
  type Assessment,
} from '@entitybook/core/taxes';
import { EmptyState, IconButton, NotAdvice, Notice, open, Page, Screen } from '@/components';
import { useToday } from '@/infrastructure/store';
import { payerLink, planFormLink } from '../../domain/links';
import { t } from '../../strings';
import { HarborSection } from '../components/HarborSection';
import { InstallmentsSection } from '../components/InstallmentsSection';
import { NextPayment } from '../components/NextPayment';
import { PaymentsSection } from '../components/PaymentsSection';
import { PlanTotals } from '../components/PlanTotals';
import { taxScreen } from '../components/tax-screen';
import { TaxLinesSection } from '../components/TaxLinesSection';
import type { TaxRoute } from '../hooks/useTaxRoute';

function PlanDetails({ assessment }: { assessment: Assessment }) {
  const today = useToday();
  const standing = standingOf(assessment, today);
  const { harbor, needsRate, isClosed } = assessment;
  const plan = { assessment, standing };
  if (needsRate) {
    return (
      <>
        <TaxLinesSection assessment={assessment} />
        <PaymentsSection {...plan} />
      </>
    );
  }
  return (
    <>
      {isClosed && <Notice tone="success" message={t('plan.closed')} />}
      {standing.dues.length > 0 && <NextPayment items={planItems([assessment], today)} />}
      <PlanTotals {...plan} />
      <InstallmentsSection {...plan} />
      {harbor && <HarborSection harbor={harbor} standing={standing} />}
      <PaymentsSection {...plan} />
      <TaxLinesSection assessment={assessment} />
    </>
  );
}

function Plan({ route: { portfolio, key, payerName } }: { route: TaxRoute }) {
  const { entityId, year, jurisdiction } = key;
  const assessment = assessmentsOf(portfolio, entityId, year).find(
    (each) => each.jurisdiction === jurisdiction,
  );
  const edit = { online: true, onPress: () => open(planFormLink(key)) };
  return (
    <Screen
      title={t('plan.title', { year, jurisdiction: taxAdjective(jurisdiction) })}
      subtitle={payerName}
      backTo={payerLink(entityId)}
      actions={<IconButton icon="create-outline" label={t('edit')} {...edit} />}
    >
      <Page>
        {assessment ? (
          <PlanDetails assessment={assessment} />
        ) : (
          <EmptyState
            icon="calculator-outline"
            title={t('plan.missing', { year })}
            help={t(entityId ? 'income.planHelp' : 'income.mineHelp')}
            action={{ label: t('income.plan', { year }), ...edit }}
          />
        )}
        <NotAdvice />
      </Page>
    </Screen>
  );
}

export const PlanScreen = taxScreen(Plan);
