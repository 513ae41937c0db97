import { foldText } from '@entitybook/core/common';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/infrastructure/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button, type Action } from '../controls/Button';
import type { Choice } from '../controls/choice';
import { SearchBar } from '../controls/SearchBar';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';
import { t } from '../strings';
import { present } from './present';
import { Sheet } from './Sheet';

const LONGEST_UNSEARCHED_LIST = 10;

interface Question<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  /** Offered with the choices, such as "Add a person". */
  action?: Action;
}

function ChoiceSheet<Value>({
  title,
  choices,
  value,
  action,
  close,
}: Question<Value> & { close: (choice?: Choice<Value>) => void }) {
  const [query, setQuery] = useState('');
  const searchable = choices.length > LONGEST_UNSEARCHED_LIST;
  const matching = choices.filter(({ label, help = '' }) =>
    foldText(`${label} ${help}`).includes(foldText(query)),
  );
  const rowOf = (choice: Choice<Value>) => (
    <Touchable
      role="radio"
      aria-checked={choice.value === value}
      onPress={() => close(choice)}
      style={styles.choice}
    >
      <Column gap="none" grow>
        <Text variant={choice.value === value ? 'strong' : 'body'}>{choice.label}</Text>
        {choice.help && <Text variant="meta">{choice.help}</Text>}
      </Column>
      {choice.value === value && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
  const runAction = () => {
    close();
    action?.onPress();
  };
  return (
    <Sheet title={title} tall={searchable} onClose={() => close()}>
      {searchable && <SearchBar value={query} onChange={setQuery} />}
      <View role="radiogroup" aria-label={title} style={searchable && styles.list}>
        {searchable ? (
          <FlashList
            data={matching}
            renderItem={({ item }) => rowOf(item)}
            keyExtractor={(choice) => String(choice.value)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<Text tone="muted">{t('noMatches')}</Text>}
          />
        ) : (
          choices.map((choice) => <View key={String(choice.value)}>{rowOf(choice)}</View>)
        )}
      </View>
      {action && <Button variant="secondary" {...action} onPress={runAction} />}
    </Sheet>
  );
}

/** One choice from a sheet, which is searchable when long. Undefined if it was dismissed. */
export const choose = <Value,>(question: Question<Value>) =>
  present<Choice<Value>>((close) => <ChoiceSheet {...question} close={close} />);

const styles = StyleSheet.create({
  list: { flex: 1 },
  choice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
