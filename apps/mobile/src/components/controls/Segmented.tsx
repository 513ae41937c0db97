import { View } from 'react-native';
import { createStyles, RADIUS, SPACE } from '@/infrastructure/theme';
import { Text } from '../content/Text';
import { useIsDisabled } from './Button';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** Two to four short choices, side by side. */
export function Segmented<Value>({
  label,
  choices,
  value,
  onChange,
  online,
}: ChoiceProps<Value> & { online?: boolean }) {
  const disabled = useIsDisabled({ online });
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            disabled={disabled}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'plain' : 'muted'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.input,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.control - 2 },
  chosen: { backgroundColor: palette.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
