import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '@/infrastructure/theme';
import { Column, Inline } from '../layout/Stack';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon: IconName;
  tone?: Tone;
  /** Colours the border and the figure. */
  urgent?: boolean;
  onPress?: () => void;
  testID?: string;
}

const LONGEST_HALF_WIDTH_FIGURE = 10;

export function StatCard({ label, value, caption, icon, tone, urgent, ...rest }: StatCardProps) {
  const alert = urgent ? tone : undefined;
  return (
    <Card
      tone={alert}
      style={[styles.card, value.length > LONGEST_HALF_WIDTH_FIGURE && styles.wide]}
      {...rest}
    >
      <Inline spread>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <IconTile name={icon} tone={tone} size={32} />
      </Inline>
      <Column gap="none">
        <Text variant="figure" tone={alert}>
          {value}
        </Text>
        {caption && <Text variant="meta">{caption}</Text>}
      </Column>
    </Card>
  );
}

/** Two columns; a card whose figure is too long takes a row of its own. */
export const StatGrid = ({ children }: { children: ReactNode }) => (
  <Inline gap="md" wrap style={styles.grid}>
    {children}
  </Inline>
);

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: '40%', padding: SPACE.md, gap: SPACE.xs },
  wide: { flexBasis: '100%' },
});
