import { Icon } from '../content/Icon';
import { t } from '../strings';
import { IconButton } from './Button';
import { Input } from './Input';

interface SearchBarProps {
  value: string;
  onChange: (text: string) => void;
  /** Also the placeholder. */
  label?: string;
}

export function SearchBar({ value, onChange, label = t('search') }: SearchBarProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
