import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '@/infrastructure/theme';
import { Inline } from '../layout/Stack';
import { Text } from './Text';

export interface PairProps {
  label: string;
  value: string;
  detail?: string | null;
  tone?: Tone;
}

/** A label with its value beside it, or under it when both do not fit. */
export function Pair({ label, value, detail, tone }: PairProps) {
  return (
    <Inline wrap spread style={styles.pair}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
      {detail ? (
        <Text variant="meta" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { rowGap: 0, columnGap: SPACE.lg, paddingVertical: SPACE.md },
  detail: { width: '100%' },
});
