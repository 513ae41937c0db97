import type { Template } from '@entitybook/core/minutes';
import { useLocalSearchParams } from 'expo-router';
import { RecordFormScreen, TextField, useRecordEditor, WithRow } from '@/components';
import { STARTERS } from '../../domain/templates';
import { t } from '../../strings';

function TemplateForm({ row }: { row: Template | undefined }) {
  const { starter } = useLocalSearchParams<{ starter?: string }>();
  const editor = useRecordEditor(
    'templates',
    row,
    STARTERS.find(({ id }) => id === starter),
  );
  return (
    <RecordFormScreen editor={editor} backTo="/templates">
      <TextField name="title" label={t('form.title')} />
      <TextField name="body" label={t('form.body')} help={t('templates.bodyHelp')} lines={12} />
    </RecordFormScreen>
  );
}

export const TemplateFormScreen = () => (
  <WithRow type="templates">{(row) => <TemplateForm row={row} />}</WithRow>
);
