import {
  DateField,
  FilterChip,
  Inline,
  RecordFormScreen,
  recordScreen,
  TextField,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { entityLink } from '../../domain/links';
import { t } from '../../strings';

const SUGGESTED_LABELS = (['stateTaxId', 'duns', 'license', 'permit'] as const).map((key) =>
  t(`fact.suggestions.${key}`),
);

function FactForm({ records: { entity }, row }: RecordScreenProps<'entityFacts'>) {
  const editor = useRecordEditor('entityFacts', row, { entityId: entity.id });
  const takeLabel = (label: string) => {
    editor.form.setValue('label', label, { shouldDirty: true, shouldValidate: true });
    editor.form.setFocus('value');
  };
  return (
    <RecordFormScreen editor={editor} subtitle={entity.name} backTo={entityLink(entity.id)}>
      <TextField name="label" label={t('fact.label')} />
      {!row && (
        <Inline wrap style={{ rowGap: 0 }}>
          {SUGGESTED_LABELS.map((label) => (
            <FilterChip key={label} label={label} chosen={false} onPress={() => takeLabel(label)} />
          ))}
        </Inline>
      )}
      <TextField name="value" label={t('fact.value')} autoCorrect={false} />
      <DateField name="expiryDate" label={t('fact.expiryDate')} help={t('fact.expiryHelp')} />
    </RecordFormScreen>
  );
}

export const FactFormScreen = recordScreen('entityFacts', FactForm);
