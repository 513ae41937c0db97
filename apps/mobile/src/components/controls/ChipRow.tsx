import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { createStyles, SPACE, usePalette } from '@/infrastructure/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  trailingIcon?: IconName;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function FilterChip({
  label,
  chosen,
  role = 'button',
  trailingIcon,
  ...events
}: FilterChipProps) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = chosen ? palette.onPrimary : palette.text;
  const state =
    role === 'tab'
      ? { 'aria-selected': chosen }
      : role === 'button'
        ? {}
        : { 'aria-checked': chosen };
  return (
    <Touchable role={role} style={styles.target} {...state} {...events}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Text variant="label" style={{ color: ink }}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const CHOSEN_CHIP_INSET = 96;

/** One choice from a row that scrolls sideways from edge to edge: years, filters or sub-tabs. */
export function ChipRow<Value>({
  label,
  choices,
  value,
  onChange,
  tabs,
}: ChoiceProps<Value> & { tabs?: boolean }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - CHOSEN_CHIP_INSET, animated: false });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
        {choices.map((choice) => (
          <FilterChip
            key={String(choice.value)}
            role={tabs ? 'tab' : 'radio'}
            label={choice.label}
            chosen={choice.value === value}
            onPress={() => onChange(choice.value)}
            onLayout={choice.value === value ? bringIntoView : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
