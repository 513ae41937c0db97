import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/infrastructure/theme';
import { Column } from '../layout/Stack';
import { t } from '../strings';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is announced at once by screen readers. */
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Compact buttons, usually. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = ICONS[tone],
  children,
}: NoticeProps) {
  const palette = usePalette();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette.tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap="xs" grow>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'meta' : 'label'} tone={title ? 'plain' : tone}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}

export const NotAdvice = () => (
  <Text variant="meta" align="center">
    {t('notAdvice')}
  </Text>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
});
