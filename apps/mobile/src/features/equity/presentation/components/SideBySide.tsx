import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components';
import { SPACE } from '@/infrastructure/theme';

interface SideBySideProps {
  first: ReactNode;
  second: ReactNode;
  /** An icon button, level with the two inputs. With one, the first field is the wider. */
  action?: ReactNode;
}

/** Two fields on one line, or one under the other where there is no room. */
export function SideBySide({ first, second, action }: SideBySideProps) {
  return (
    <Inline gap="none" style={styles.top}>
      <Inline gap="md" wrap grow style={styles.top}>
        <View style={[styles.half, Boolean(action) && styles.wide]}>{first}</View>
        <View style={[styles.half, Boolean(action) && styles.narrow]}>{second}</View>
      </Inline>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  wide: { flexBasis: 165 },
  narrow: { flexBasis: 115 },
  action: { paddingTop: SPACE.xl + SPACE.xs },
});
