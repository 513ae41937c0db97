import { useState, type ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Inline } from '../layout/Stack';
import { Touchable } from './Touchable';

export function DisclosureToggle({
  label,
  open,
  onPress,
}: {
  label: string;
  open: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable aria-expanded={open} onPress={onPress}>
      <Inline spread>
        <Text variant="strong" tone="accent">
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Inline>
    </Touchable>
  );
}

/** Content that is drawn only once it is asked for. */
export function Disclosure({
  label,
  startOpen = false,
  children,
}: {
  label: string;
  startOpen?: boolean;
  children: ReactNode;
}) {
  const [open, setOpen] = useState(startOpen);
  return (
    <Column gap="sm">
      <DisclosureToggle label={label} open={open} onPress={() => setOpen(!open)} />
      {open && <Column>{children}</Column>}
    </Column>
  );
}
