import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACE, TOUCH_TARGET } from '@/infrastructure/theme';
import { EmptyState } from '../content/EmptyState';
import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';
import { t } from '../strings';
import { ConnectionBanner } from './ConnectionBanner';
import { goBack, replaceWith } from './navigation';
import { Column, Inline } from './Stack';

export interface ScreenProps {
  title: string;
  /** A tab's own screen: a large title and no back button. */
  large?: boolean;
  subtitle?: string;
  /** Where Back leads when the screen was opened directly. */
  backTo?: string;
  /** `IconButton`s. */
  actions?: ReactNode;
  /** A `Page` or a `PageList`, and perhaps a `Footer` or a `TabBar`. */
  children: ReactNode;
}

export function Screen({ title, large, subtitle, backTo, actions, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ConnectionBanner />
      <Inline gap="xs" style={large ? styles.largeHeader : styles.header}>
        {!large && (
          <IconButton icon="chevron-back" label={t('back')} onPress={() => goBack(backTo)} />
        )}
        <Column gap="none" grow>
          <Text
            role="heading"
            aria-level={1}
            variant={large ? 'title' : 'section'}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant={large ? 'body' : 'meta'} tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Inline>
      {children}
    </View>
  );
}

/** Stays under the page, for a screen's main action. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column
      gap="sm"
      style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + SPACE.md }]}
    >
      {children}
    </Column>
  );
}

export const MissingScreen = () => (
  <Screen title={t('missing.title')}>
    <EmptyState
      icon="help-circle-outline"
      title={t('missing.title')}
      help={t('missing.help')}
      action={{ label: t('missing.home'), onPress: () => replaceWith('/') }}
    />
  </Screen>
);

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { minHeight: TOUCH_TARGET + SPACE.md, paddingHorizontal: SPACE.xs },
  largeHeader: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
