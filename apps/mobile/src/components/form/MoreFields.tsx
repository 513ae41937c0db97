import { useState, type ReactNode } from 'react';
import { DisclosureToggle } from '../controls/Disclosure';
import { Column } from '../layout/Stack';
import { t } from '../strings';
import { RevealContext } from './FieldShell';

/** Fields that open on demand, or by themselves when one has an error. */
export function MoreFields({
  label = t('moreDetails'),
  startOpen = false,
  children,
}: {
  label?: string;
  startOpen?: boolean;
  children: ReactNode;
}) {
  const [open, setOpen] = useState(startOpen);
  const [reveal] = useState(() => () => setOpen(true));
  return (
    <Column gap="sm">
      <DisclosureToggle label={label} open={open} onPress={() => setOpen(!open)} />
      <RevealContext value={reveal}>
        <Column gap="lg" style={!open && { display: 'none' }}>
          {children}
        </Column>
      </RevealContext>
    </Column>
  );
}
