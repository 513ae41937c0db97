import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/infrastructure/theme';
import { Button, type Action } from '../controls/Button';
import { Column, Inline } from '../layout/Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  /** The small upper-case title of Settings and of long forms. */
  quiet?: boolean;
  /** Left out when the section heads the rows of a `PageList`. */
  children?: ReactNode;
}

export function Section({ title, action, quiet, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Inline spread wrap style={quiet ? styles.quietHead : styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant={quiet ? 'chip' : 'section'}
          tone={quiet ? 'muted' : 'plain'}
          style={quiet && styles.quiet}
        >
          {title}
        </Text>
        {action && <Button variant="ghost" compact {...action} />}
      </Inline>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH_TARGET, alignContent: 'center', rowGap: 0 },
  quietHead: { paddingTop: SPACE.md, paddingLeft: SPACE.xs, rowGap: 0 },
  quiet: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
