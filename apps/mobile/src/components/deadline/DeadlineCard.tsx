import { formatDate } from '@entitybook/core/common';
import type { Deadline } from '@entitybook/core/deadlines';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '@/infrastructure/theme';
import { Card } from '../content/Card';
import { Chip } from '../content/Chip';
import { Text } from '../content/Text';
import { open } from '../layout/navigation';
import { Column, Inline } from '../layout/Stack';
import { useDeadlineLook } from './useDeadlineLook';

const WIDTH = 224;
const MOST_GROWTH = 1.25;

/** A deadline in a `Strip` or, when it is `alone`, across the page. */
export function DeadlineCard({ deadline, alone }: { deadline: Deadline; alone?: boolean }) {
  const { tone, countdown, whose, amount } = useDeadlineLook(deadline);
  const width = WIDTH * Math.min(useWindowDimensions().fontScale, MOST_GROWTH);
  const isRed = tone === 'danger';
  return (
    <Card
      tone={isRed ? tone : undefined}
      onPress={() => open(deadline.link)}
      style={[styles.card, !alone && { width }]}
      testID="due-soon-card"
    >
      <Chip label={countdown} tone={tone} icon={isRed ? 'alert-circle' : 'time'} />
      <Column gap="none" style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {deadline.title}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {whose}
        </Text>
      </Column>
      <Inline spread wrap>
        <Text variant="label" tone="muted">
          {formatDate(deadline.date)}
        </Text>
        {amount && <Text variant="label">{amount}</Text>}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
  words: { flexGrow: 1 },
});
