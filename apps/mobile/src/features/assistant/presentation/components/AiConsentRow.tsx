import { Column, Notice, Toggle, useTask } from '@/components';
import { useProfile } from '@/infrastructure/store';
import { setConsent } from '../../data/ai';
import { dayOf } from '../../domain/activity';
import { t } from '../../strings';
import { useAiInfo } from '../hooks/useAiAccess';
import { askConsent } from './ConsentDialog';

/** Settings' switch. Turning it on shows the disclaimer; turning it off revokes at once. */
export function AiConsentRow() {
  const consentAt = useProfile()?.aiConsentAt;
  const ai = useAiInfo();
  const { run, error } = useTask();
  const isSetUp = ai?.mode !== 'off';
  const state = consentAt ? t('consent.given', { date: dayOf(consentAt) }) : t('consent.notGiven');
  const destination = consentAt && ai?.mode === 'provider' ? ` ${t('consent.goesTo', ai)}` : '';

  return (
    <Column gap="sm">
      <Toggle
        label={t('consent.setting')}
        help={isSetUp ? state + destination : t('notSetUp.title')}
        value={Boolean(consentAt)}
        onChange={(consent) => run(() => (consent ? askConsent() : setConsent(false)))}
        disabled={!isSetUp && !consentAt}
        online
      />
      {error && <Notice tone="danger" message={error} />}
    </Column>
  );
}
