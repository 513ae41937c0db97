import { AI_LIMITS } from '@entitybook/core/assistant';
import { formatNumber } from '@entitybook/core/common';
import { Platform } from 'react-native';
import { Button, Column, Icon, Inline, Input, Notice, Text, Touchable } from '@/components';
import { useIsReadOnly } from '@/infrastructure/store';
import { createStyles, usePalette } from '@/infrastructure/theme';
import { t } from '../../strings';

const SEND_SIZE = 50;
const CHARACTERS_A_LINE = 24;
const MOST_LINES = 5;

interface ComposerProps {
  question: string;
  onChange: (question: string) => void;
  onSend: () => void;
  busy: boolean;
  error: string | null;
}

/** A phone's text box grows by itself; a browser's must be told how many rows to show. */
function rowsFor(text: string) {
  if (Platform.OS !== 'web') return undefined;
  const lines = text.split('\n').map((line) => Math.ceil(line.length / CHARACTERS_A_LINE) || 1);
  return Math.min(
    MOST_LINES,
    lines.reduce((sum, count) => sum + count),
  );
}

export function Composer({ question, onChange, onSend, busy, error }: ComposerProps) {
  const styles = useStyles();
  const { onPrimary } = usePalette();
  const isReadOnly = useIsReadOnly();
  // While it is being asked, the question shows in the transcript. A failure brings it back.
  const shown = busy ? '' : question;
  const isTooLong = shown.length > AI_LIMITS.questionCharacters;
  const canSend = shown.trim() !== '' && !isTooLong && !isReadOnly;
  const limit = formatNumber(AI_LIMITS.questionCharacters);

  return (
    <>
      {error && (
        <Notice tone="danger" message={error}>
          <Inline>
            <Button
              compact
              variant="secondary"
              icon="refresh"
              label={t('retry')}
              onPress={onSend}
              disabled={!canSend}
            />
          </Inline>
        </Notice>
      )}
      {isTooLong && <Notice tone="warning" message={t('chat.tooLong', { limit })} />}
      <Inline style={styles.line}>
        <Column grow>
          <Input
            multiline
            numberOfLines={rowsFor(shown)}
            aria-label={t('chat.question')}
            placeholder={t('chat.placeholder')}
            invalid={isTooLong}
            value={shown}
            onChangeText={(typed) => busy || onChange(typed)}
            style={styles.input}
          />
        </Column>
        <Touchable
          aria-label={t('chat.send')}
          onPress={onSend}
          disabled={!canSend}
          style={styles.send}
        >
          <Icon name="arrow-up" size={24} color={onPrimary} />
        </Touchable>
      </Inline>
      <Text variant="meta" align="center">
        {t('chat.footer')}
      </Text>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  line: { alignItems: 'flex-end' },
  input: { maxHeight: 132 },
  send: {
    width: SEND_SIZE,
    height: SEND_SIZE,
    alignItems: 'center',
    borderRadius: SEND_SIZE / 2,
    backgroundColor: palette.primary,
  },
}));
