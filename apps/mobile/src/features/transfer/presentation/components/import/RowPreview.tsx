import type { PreviewRow } from '@entitybook/core/transfer/tables';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, Column, Inline, Notice, Text } from '@/components';
import { t } from '../../../strings';

const TONES = { new: 'success', exists: 'neutral', error: 'danger', left_out: 'warning' } as const;

interface RowPreviewProps {
  row: PreviewRow;
  /** The first names the row. */
  facts: { label: string; text: string }[];
  onToggle: () => void;
}

export function RowPreview({
  row: { line, status, errors, notes },
  facts,
  onToggle,
}: RowPreviewProps) {
  const [name, ...rest] = facts;
  return (
    <Card tone={status === 'error' ? 'danger' : undefined} testID={`line-${line}`}>
      <Column gap="sm">
        <Inline spread>
          <Column gap="none" grow>
            <Text variant="meta">{t('line', { line })}</Text>
            {name && <Text variant="strong">{name.text}</Text>}
          </Column>
          <Chip label={t(`statuses.${status}`)} tone={TONES[status]} />
        </Inline>
        <Inline gap="md" wrap style={styles.facts}>
          {rest.map(({ label, text }) => (
            <Column key={label} gap="none" style={styles.fact}>
              <Text variant="meta">{label}</Text>
              <Text variant="label">{text}</Text>
            </Column>
          ))}
        </Inline>
        {errors.length > 0 && status === 'error' && (
          <Notice tone="danger" message={errors.join('\n')} />
        )}
        {notes.length > 0 && <Notice message={notes.join('\n')} />}
        {(status === 'error' || status === 'left_out') && (
          <Button
            compact
            variant="ghost"
            label={t(status === 'error' ? 'leaveOut' : 'putBack', { line })}
            onPress={onToggle}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { minWidth: '30%', maxWidth: '100%' },
});
