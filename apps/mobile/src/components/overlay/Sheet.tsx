import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from '../layout/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, createStyles, RADIUS, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';
import { Inline } from '../layout/Stack';
import { t } from '../strings';
import { Rise } from './Rise';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Full height and no scrolling of its own, for content that holds a list. */
  tall?: boolean;
}

/** Rises from the bottom while it is mounted. */
export function Sheet({ title, onClose, children, tall }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: insets.bottom + SPACE.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Rise style={[styles.sheet, tall && styles.tall]}>
          <View style={styles.handle} />
          <Inline spread style={styles.head}>
            <Text role="heading" aria-level={2} variant="section">
              {title}
            </Text>
            <IconButton icon="close" tone="neutral" label={t('close')} onPress={onClose} />
          </Inline>
          {tall ? (
            <View style={[styles.tall, styles.body, clearOfHomeBar]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, clearOfHomeBar]}
            >
              {children}
            </ScrollView>
          )}
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  tall: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: palette.border,
  },
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
}));
