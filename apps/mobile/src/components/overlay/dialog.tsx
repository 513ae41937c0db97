import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { createStyles, RADIUS, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';
import { t } from '../strings';
import { present } from './present';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.body}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

interface Question<Answer> {
  title: string;
  message: string;
  answers: { value: Answer; label: string; variant?: 'primary' | 'secondary' | 'danger' }[];
  cancelLabel?: string;
}

/** Resolves with the chosen answer, or undefined for Cancel. */
export function ask<const Answer>({
  title,
  message,
  answers,
  cancelLabel = t('cancel'),
}: Question<Answer>) {
  return present<Answer>((close) => (
    <Dialog title={title} onClose={() => close()}>
      <Text tone="muted">{message}</Text>
      <Column gap="sm">
        {answers.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button label={cancelLabel} variant="ghost" onPress={() => close()} />
      </Column>
    </Dialog>
  ));
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Omit<Question<true>, 'answers'> & { confirmLabel: string; destructive?: boolean }) {
  const answers = [
    { value: true, label: confirmLabel, variant: destructive ? 'danger' : 'primary' } as const,
  ];
  return (await ask({ ...question, answers })) === true;
}

const useStyles = createStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 56,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexGrow: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  body: { padding: SPACE.xl, paddingBottom: SPACE.lg, gap: SPACE.md },
}));
