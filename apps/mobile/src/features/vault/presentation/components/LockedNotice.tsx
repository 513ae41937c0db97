import { Button, Notice, open } from '@/components';
import { t } from '../../strings';

export const LockedNotice = () => (
  <Notice icon="lock-closed" message={t('list.locked')}>
    <Button compact label={t('unlock.title')} onPress={() => open('/vault/unlock')} />
  </Notice>
);
