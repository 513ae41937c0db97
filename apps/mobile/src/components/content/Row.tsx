import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/infrastructure/theme';
import { useIsDisabled } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Column, Inline } from '../layout/Stack';
import { RowGroup } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  meta?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A chip, or text for an amount. It drops under the title when both do not fit. */
  trailing?: ReactNode;
  /** More lines under the meta line. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  online?: boolean;
  testID?: string;
}

/** Icon tile, title, meta line, then a chip or an amount. Goes in a `RowGroup` or a sheet. */
export function Row({
  title,
  meta,
  icon,
  tone,
  trailing,
  children,
  onPress,
  testID,
  ...state
}: RowProps) {
  const disabled = useIsDisabled(state);
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <Inline grow wrap style={styles.body}>
        <Column gap="none" style={styles.words}>
          <Text variant="strong">{title}</Text>
          {meta ? <Text variant="meta">{meta}</Text> : null}
          {children}
        </Column>
        {typeof trailing === 'string' ? <Text variant="strong">{trailing}</Text> : trailing}
      </Inline>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

/** A row that is a card of its own, for lists. */
export const RowCard = (props: RowProps) => (
  <RowGroup>
    <Row {...props} />
  </RowGroup>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  body: { rowGap: SPACE.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
