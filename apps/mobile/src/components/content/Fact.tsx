import type { Working } from '@entitybook/core/common';
import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Column, Inline } from '../layout/Stack';
import { toast } from '../overlay/toast';
import { showWorking } from '../overlay/working';
import { t } from '../strings';
import { Icon, type IconName } from './Icon';
import { Pair, type PairProps } from './Pair';

interface FactProps extends PairProps {
  /** A tap copies the value. */
  copy?: boolean;
  /** A tap shows how the value was reached, and offers `override`. */
  working?: Working;
  override?: Action;
  onPress?: () => void;
  testID?: string;
}

interface Tap {
  icon: IconName;
  hint?: string;
  run: () => void;
}

async function copyToClipboard({ label, value }: PairProps) {
  if (await setStringAsync(value)) toast(t('copied', { label }));
  await selectionAsync();
}

function tapOf(fact: FactProps): Tap | undefined {
  const { copy, working, override, onPress } = fact;
  if (working)
    return {
      icon: 'information-circle-outline',
      hint: t('working.show'),
      run: () => showWorking(working, override),
    };
  if (copy) return { icon: 'copy-outline', hint: t('copyHint'), run: () => copyToClipboard(fact) };
  return onPress && { icon: 'chevron-forward', run: onPress };
}

/** A label and its value, which a tap can copy, explain or open. Goes in a `RowGroup`. */
export function Fact(fact: FactProps) {
  const tap = tapOf(fact);
  if (!tap) {
    return (
      <View testID={fact.testID}>
        <Pair {...fact} />
      </View>
    );
  }
  return (
    <Touchable onPress={tap.run} accessibilityHint={tap.hint} testID={fact.testID}>
      <Inline>
        <Column grow>
          <Pair {...fact} />
        </Column>
        <Icon name={tap.icon} size={18} />
      </Inline>
    </Touchable>
  );
}
