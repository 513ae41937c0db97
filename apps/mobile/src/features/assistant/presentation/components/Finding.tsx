import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Inline, Text } from '@/components';
import { createStyles, SPACE } from '@/infrastructure/theme';
import { t } from '../../strings';

export interface FindingProps {
  title: string;
  detail?: string;
  /** A chip or an amount. */
  aside?: ReactNode;
  quote?: string | null;
}

export function Finding({ title, detail, aside, quote }: FindingProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.finding}>
      <Inline wrap spread>
        <Text selectable variant={detail === undefined ? 'body' : 'strong'} style={styles.title}>
          {title}
        </Text>
        {aside}
      </Inline>
      {detail ? <Text selectable>{detail}</Text> : null}
      {quote ? (
        <View style={styles.quote}>
          <Text variant="chip" tone="accent">
            {t('review.quote')}
          </Text>
          <Text selectable variant="meta">{`“${quote}”`}</Text>
        </View>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  finding: { paddingVertical: SPACE.lg },
  title: { flexShrink: 1 },
  quote: {
    marginTop: SPACE.xs,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderLeftColor: palette.tones.accent.fill,
  },
}));
