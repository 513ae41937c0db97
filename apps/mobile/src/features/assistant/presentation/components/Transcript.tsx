import { AI_LIMITS, type Message } from '@entitybook/core/assistant';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Button, Column, Text } from '@/components';
import { SPACE } from '@/infrastructure/theme';
import { t } from '../../strings';
import { MessageBubble, QuestionBubble, WaitingBubble } from './Bubbles';

const PAGE = AI_LIMITS.turns;

interface TranscriptProps {
  messages: readonly Message[];
  pending?: { content: string; status: string };
  header: ReactNode;
}

const bubbles = (messages: readonly Message[]) =>
  messages.map((message) => <MessageBubble key={message.id} message={message} />);

/** Scrolls to the last question, so that a long answer is read from its start. */
export function Transcript({ messages, pending, header }: TranscriptProps) {
  const scroller = useRef<ScrollView>(null);
  const followed = useRef('');
  const [shownCount, setShownCount] = useState<number>(PAGE);
  const shown = messages.slice(-shownCount);
  const lastExchange = pending ? [] : shown.slice(-2);
  const state = `${messages.length} ${Boolean(pending)}`;

  function follow({ nativeEvent }: LayoutChangeEvent) {
    if (followed.current === state) return;
    followed.current = state;
    const y = nativeEvent.layout.y - SPACE.md;
    requestAnimationFrame(() => scroller.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      {shown.length < messages.length && (
        <Column gap="none">
          <Button
            compact
            variant="ghost"
            label={t('chat.earlier')}
            onPress={() => setShownCount(shownCount + PAGE)}
          />
          <Text variant="meta" align="center">
            {t('chat.forgets', { count: AI_LIMITS.turns })}
          </Text>
        </Column>
      )}
      {bubbles(shown.slice(0, shown.length - lastExchange.length))}
      <Column
        aria-live="polite"
        key={state}
        onLayout={shown.length || pending ? follow : undefined}
      >
        {bubbles(lastExchange)}
        {pending && <QuestionBubble content={pending.content} />}
        {pending && <WaitingBubble status={pending.status} />}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
