import type { Message } from '@entitybook/core/assistant';
import { setStringAsync } from 'expo-clipboard';
import { ActivityIndicator, View } from 'react-native';
import { Chip, Column, IconButton, Inline, NotAdvice, Text, toast } from '@/components';
import { createStyles, RADIUS, SPACE, usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';
import { AnswerText } from './AnswerText';

export function QuestionBubble({ content }: { content: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <Text selectable style={styles.questionText}>
        {content}
      </Text>
    </View>
  );
}

export function WaitingBubble({ status }: { status: string }) {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <Inline role="status" style={[styles.bubble, styles.answer, styles.waiting]}>
      <ActivityIndicator color={muted} aria-hidden />
      <Text tone="muted">{status}</Text>
    </Inline>
  );
}

export function MessageBubble({ message: { role, content, isSample } }: { message: Message }) {
  const styles = useStyles();
  if (role === 'user') return <QuestionBubble content={content} />;
  const copy = () => setStringAsync(content).then(() => toast(t('chat.copied')));
  return (
    <Column gap="none" testID="answer" style={[styles.bubble, styles.answer]}>
      <AnswerText markdown={content} />
      <Inline style={styles.underAnswer}>
        <Inline grow wrap>
          {isSample && <Chip label={t('sample')} tone="warning" />}
          <NotAdvice />
        </Inline>
        <IconButton icon="copy-outline" tone="neutral" label={t('chat.copy')} onPress={copy} />
      </Inline>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderRadius: RADIUS.sheet },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: palette.primary,
  },
  questionText: { color: palette.onPrimary },
  answer: {
    borderBottomLeftRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  waiting: { alignSelf: 'flex-start' },
  underAnswer: { marginRight: -SPACE.md, marginBottom: -SPACE.sm },
}));
