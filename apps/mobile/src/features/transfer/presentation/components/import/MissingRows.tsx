import { field, formatNumber } from '@entitybook/core/common';
import type { NewClass, TablePreview } from '@entitybook/core/transfer/tables';
import { useState } from 'react';
import { Card, Column, Input, Text, Toggle } from '@/components';
import { t } from '../../../strings';
import type { TableEditor } from '../../hooks/useTablePreview';

const MOST_NAMED = 8;
const count = field.wholeNumber();

function AuthorizedInput({
  newClass,
  onChange,
}: {
  newClass: NewClass;
  onChange: (shares: number) => void;
}) {
  const [typed, setTyped] = useState<string | null>(null);
  const label = t('missing.authorized', { name: newClass.name });
  const error = typed === null ? undefined : count.safeParse(typed).error?.issues[0]?.message;
  const change = (text: string) => {
    setTyped(text);
    onChange(count.safeParse(text).data ?? 0);
  };
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        keyboardType="number-pad"
        invalid={Boolean(error)}
        value={typed ?? formatNumber(newClass.authorized)}
        onChangeText={change}
      />
      <Text variant="meta" tone={error ? 'danger' : 'muted'}>
        {error ?? t('missing.authorizedHelp', { shares: formatNumber(newClass.shares) })}
      </Text>
    </Column>
  );
}

function holdersText(holders: string[]) {
  const named = holders.slice(0, MOST_NAMED).join(', ');
  const more = holders.length - MOST_NAMED;
  const names = more > 0 ? t('missing.more', { names: named, count: more }) : named;
  return holders.length > 0 ? t('missing.holders', { count: holders.length, names }) : undefined;
}

/** Offers to create the holders and classes that the rows name and the entity lacks. */
export function MissingRows({
  preview: { newHolders, newClasses },
  editor,
}: {
  preview: TablePreview;
  editor: TableEditor;
}) {
  const { createMissing } = editor;
  if (createMissing && newHolders.length + newClasses.length === 0) return null;
  return (
    <Card>
      <Column>
        <Toggle
          label={t('missing.title')}
          help={createMissing ? holdersText(newHolders) : t('missing.off')}
          value={createMissing}
          onChange={editor.setCreateMissing}
        />
        {newClasses.slice(0, MOST_NAMED).map((newClass) => (
          <AuthorizedInput
            key={newClass.id}
            newClass={newClass}
            onChange={(shares) => editor.authorize(newClass.id, shares)}
          />
        ))}
      </Column>
    </Card>
  );
}
