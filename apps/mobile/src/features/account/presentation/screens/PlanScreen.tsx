import { PLANS } from '@entitybook/core/account';
import { LIMITS } from '@entitybook/core/common';
import { useLocalSearchParams } from 'expo-router';
import {
  Button,
  Chip,
  Footer,
  goBack,
  Notice,
  Page,
  replaceWith,
  RowCard,
  Screen,
  Text,
  toast,
  useTask,
} from '@/components';
import { usePortfolio, useProfile } from '@/infrastructure/store';
import { billing } from '../../data/billing';
import { t } from '../../strings';

const NEW_ENTITY = '/entities/new';

export function PlanScreen() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const current = useProfile()?.plan;
  const full = usePortfolio().entities.length >= LIMITS.entitiesOnFreePlan;
  const other = current === 'paid' ? 'free' : 'paid';
  const { run, busy, error } = useTask();
  const switchPlan = async () => {
    await billing.purchase(other);
    if (next === NEW_ENTITY) replaceWith(NEW_ENTITY);
    else goBack('/settings');
  };
  return (
    <Screen title={t('plan.title')}>
      <Page>
        {current === 'free' && full && <Notice message={t('plan.limitReached')} />}
        {PLANS.map((plan) => (
          <RowCard
            key={plan}
            icon={plan === 'paid' ? 'layers-outline' : 'business-outline'}
            tone={plan === 'paid' ? 'violet' : 'primary'}
            title={t(`plan.${plan}`)}
            meta={t(`plan.${plan}Help`, { count: LIMITS.entitiesPerOwner })}
            trailing={plan === current && <Chip label={t('plan.current')} tone="success" />}
          />
        ))}
        <Text tone="muted">{t('plan.nothingCharged')}</Text>
      </Page>
      <Footer>
        {error && <Notice tone="danger" message={error} />}
        <Button
          label={t(`plan.choose.${other}`)}
          busy={busy}
          online
          onPress={() => run(switchPlan)}
        />
        <Button
          variant="ghost"
          compact
          label={t('plan.restore')}
          online
          onPress={() => run(() => billing.restore().then(() => toast(t('plan.restored'))))}
        />
      </Footer>
    </Screen>
  );
}
