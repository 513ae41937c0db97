import type { Column as Field, SheetColumn } from '@entitybook/core/transfer/tables';
import { Chip, choose, Column, Disclosure, Row, Text } from '@/components';
import { t } from '../../../strings';

interface ColumnMatchesProps {
  columns: SheetColumn[];
  fields: Field[];
  onMatch: (index: number, key: string | null) => void;
}

const nameOf = ({ heading, index }: SheetColumn) =>
  heading || t('columnNumber', { number: index + 1 });

/** Which field each column fills. It starts open when a needed field has no column. */
export function ColumnMatches({ columns, fields, onMatch }: ColumnMatchesProps) {
  const unused = columns.filter(({ key }) => !key);
  const lacksField = fields.some(
    ({ key, required }) => required && !columns.some((column) => column.key === key),
  );
  const choices = [
    { value: null, label: t('unused') },
    ...fields.map(({ key, heading }) => ({ value: key, label: heading })),
  ];
  const correct = async (column: SheetColumn) => {
    const picked = await choose({
      title: t('fieldFor', { heading: nameOf(column) }),
      choices,
      value: column.key,
    });
    if (picked) onMatch(column.index, picked.value);
  };
  return (
    <Column gap="none">
      <Disclosure
        label={t('columnsMatched', { used: columns.length - unused.length, total: columns.length })}
        startOpen={lacksField}
      >
        <Column gap="none">
          {columns.map((column) => (
            <Row
              key={column.index}
              title={nameOf(column)}
              meta={column.sample}
              trailing={
                <Chip
                  icon="swap-horizontal"
                  label={choices.find(({ value }) => value === column.key)!.label}
                  tone={column.key ? 'accent' : 'warning'}
                />
              }
              onPress={() => correct(column)}
            />
          ))}
        </Column>
      </Disclosure>
      {unused.length > 0 && (
        <Text variant="meta" tone="warning">
          {t('unusedColumns', { headings: unused.map(nameOf).join(', ') })}
        </Text>
      )}
    </Column>
  );
}
