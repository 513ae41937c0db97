import {
  Button,
  Column,
  Dialog,
  Icon,
  Inline,
  Notice,
  present,
  Text,
  useTask,
  type IconName,
} from '@/components';
import { setConsent } from '../../data/ai';
import { t } from '../../strings';
import { useAiInfo } from '../hooks/useAiAccess';

const Point = ({ icon, text }: { icon: IconName; text: string }) => (
  <Inline gap="md" style={{ alignItems: 'flex-start' }}>
    <Icon name={icon} tone="accent" />
    <Column grow>
      <Text variant="label">{text}</Text>
    </Column>
  </Inline>
);

export function ConsentDialog({ close }: { close: (agreed?: true) => void }) {
  const ai = useAiInfo();
  const { run, busy, error } = useTask();
  const destination =
    ai?.mode === 'provider'
      ? t('consent.provider', ai)
      : t(ai?.mode === 'sample' ? 'consent.sample' : 'consent.unknown');
  const agree = () => run(() => setConsent(true).then(() => close(true)));

  return (
    <Dialog title={t('consent.title')} onClose={() => close()}>
      <Point icon="cloud-upload-outline" text={destination} />
      <Point icon="eye-off-outline" text={t('consent.ein')} />
      <Point icon="alert-circle-outline" text={t('consent.advice')} />
      <Point icon="toggle-outline" text={t('consent.revocable')} />
      {error && <Notice tone="danger" message={error} />}
      <Column gap="sm">
        <Button label={t('consent.agree')} onPress={agree} busy={busy} online />
        <Button label={t('consent.cancel')} variant="ghost" onPress={() => close()} />
      </Column>
    </Dialog>
  );
}

export const askConsent = () => present<true>((close) => <ConsentDialog close={close} />);
