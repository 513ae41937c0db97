import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, usePalette } from '@/infrastructure/theme';
import { Button, type Action } from '../controls/Button';
import { Column } from '../layout/Stack';
import { t } from '../strings';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  help: string;
  action?: Action;
  children?: ReactNode;
}

/** Says what belongs here and what to do next. */
export function EmptyState({ icon, title, help, action, children }: EmptyStateProps) {
  return (
    <Column style={styles.centre}>
      <IconTile name={icon} tone="accent" size={64} />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {help}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

export function Loading({ label = t('loading') }: { label?: string }) {
  return (
    <Column style={styles.centre}>
      <ActivityIndicator size="large" color={usePalette().primary} aria-label={label} />
      <Text tone="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  words: { maxWidth: '100%' },
});
