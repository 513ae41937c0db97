import { dateParts, formatDate, monthName, yearOf, type IsoDate } from '@entitybook/core/common';
import type { Deadline } from '@entitybook/core/deadlines';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/infrastructure/store';
import { RADIUS, SPACE, usePalette, type Tone } from '@/infrastructure/theme';
import { Chip } from '../content/Chip';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { open } from '../layout/navigation';
import { Column, Inline } from '../layout/Stack';
import { useDeadlineLook } from './useDeadlineLook';

function DateTile({ date, tone }: { date: IsoDate; tone: Tone }) {
  const { year, month, day } = dateParts(date);
  const backgroundColor = usePalette().tones[tone].tint;
  const isThisYear = year === yearOf(useToday());
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date)}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="chip" tone={tone}>
        {monthName(month).slice(0, 3).toUpperCase()}
      </Text>
      <Text variant="section" tone={tone} style={styles.day}>
        {day}
      </Text>
      {!isThisYear && (
        <Text variant="chip" tone={tone}>
          {year}
        </Text>
      )}
    </View>
  );
}

/** A deadline in a `RowGroup`. `withinEntity` leaves out whose it is. */
export function DeadlineRow({
  deadline,
  withinEntity,
}: {
  deadline: Deadline;
  withinEntity?: boolean;
}) {
  const { tone, urgency, countdown, whose, amount, extension } = useDeadlineLook(deadline);

  return (
    <Touchable onPress={() => open(deadline.link)} style={styles.row} testID="deadline-row">
      <DateTile date={deadline.date} tone={tone} />
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="strong">{deadline.title}</Text>
          {!withinEntity && (
            <Text variant="meta" tone="plain">
              {whose}
            </Text>
          )}
          {deadline.detail && <Text variant="meta">{deadline.detail}</Text>}
        </Column>
        {(urgency !== 'later' || amount || extension) && (
          <Inline wrap>
            {amount && <Text variant="label">{amount}</Text>}
            {urgency !== 'later' && <Chip label={countdown} tone={tone} />}
            {extension && <Text variant="meta">{extension}</Text>}
          </Inline>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  tile: {
    minWidth: 48,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  day: { lineHeight: 22 },
});
