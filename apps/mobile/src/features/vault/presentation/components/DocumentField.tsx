import { Button, Column, SelectField, useField, type FieldProps } from '@/components';
import { useEntityRecords } from '@/infrastructure/store';
import { t } from '../../strings';
import { startAddingDocument } from '../hooks/useDocumentUpload';
import { useDocumentViewer } from '../hooks/useDocumentViewer';
import { TransferStatus } from './TransferStatus';

/** Points a record at one of its entity's documents, which can be uploaded and opened from here. */
export function DocumentField({ entityId, ...field }: FieldProps & { entityId: string }) {
  const { value, setValue } = useField<string>(field.name);
  const documents = useEntityRecords(entityId)?.documents ?? [];
  const chosen = documents.find(({ id }) => id === value);
  const viewer = useDocumentViewer();
  return (
    <Column gap="sm">
      <SelectField
        {...field}
        clearable
        placeholder={t('proof.placeholder')}
        choices={documents.map(({ id, fileName, category }) => ({
          value: id,
          label: fileName,
          help: t(`categories.${category}`),
        }))}
        action={{
          label: t('proof.upload'),
          icon: 'document-attach-outline',
          online: true,
          onPress: () => startAddingDocument(entityId, setValue),
        }}
      />
      {chosen && (
        <>
          <Button
            compact
            online
            variant="secondary"
            icon="open-outline"
            label={t('proof.open')}
            onPress={() => viewer.view(chosen)}
          />
          <TransferStatus {...viewer.stateOf(chosen)} />
        </>
      )}
    </Column>
  );
}
