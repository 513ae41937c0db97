import { useIsOffline, useSessionStatus } from '@/infrastructure/store';
import { createStyles, SPACE } from '@/infrastructure/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { t } from '../strings';
import { open } from './navigation';
import { Inline } from './Stack';

export function ConnectionBanner() {
  const styles = useStyles();
  const offline = useIsOffline();
  const status = useSessionStatus();
  if (status === 'signedOut' || (status === 'signedIn' && !offline)) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Icon name="cloud-offline" size={18} tone="warning" />
      <Text variant="label" tone="warning" style={styles.message}>
        {t(status === 'expired' ? 'connection.expired' : 'connection.offline')}
      </Text>
      {status === 'expired' && (
        <Button
          variant="ghost"
          compact
          label={t('connection.signIn')}
          onPress={() => open('/sign-in')}
        />
      )}
    </Inline>
  );
}

const useStyles = createStyles((palette) => ({
  banner: { paddingHorizontal: SPACE.lg, backgroundColor: palette.tones.warning.tint },
  message: { flex: 1, paddingVertical: SPACE.sm },
}));
