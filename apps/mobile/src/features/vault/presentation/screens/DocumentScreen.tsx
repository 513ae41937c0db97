import type { VaultDocument } from '@entitybook/core/vault';
import {
  Button,
  Card,
  EmptyState,
  FormScreen,
  Notice,
  Page,
  RecordFormScreen,
  recordScreen,
  Row,
  RowGroup,
  Screen,
  useRecordEditor,
  type RecordScreenProps,
} from '@/components';
import { t } from '../../strings';
import { DetailFields } from '../components/DetailFields';
import { FileSummary } from '../components/DocumentRow';
import { TransferStatus } from '../components/TransferStatus';
import { VaultGate } from '../components/VaultGate';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { useDocumentUpload } from '../hooks/useDocumentUpload';
import { useDocumentViewer } from '../hooks/useDocumentViewer';
import { useVaultStatus } from '../hooks/useVaultStatus';

interface Frame {
  title: string;
  subtitle: string;
  backTo: string;
}

function Upload({ entityId, ...frame }: Frame & { entityId: string }) {
  const { form, file, refusal, progress, failed, choose, upload } = useDocumentUpload(entityId);
  const refusalNotice = refusal && <Notice tone="danger" message={refusal} />;
  if (!file) {
    return (
      <Screen {...frame}>
        <Page>
          {refusalNotice}
          <EmptyState
            icon="document-attach-outline"
            title={t('form.chooseTitle')}
            help={t('form.chooseHelp')}
            action={{ label: t('form.choose'), online: true, onPress: choose }}
          />
        </Page>
      </Screen>
    );
  }
  return (
    <FormScreen
      {...frame}
      form={form}
      submitLabel={t(failed ? 'form.retry' : 'form.upload')}
      onSubmit={upload}
    >
      <Card>
        <FileSummary fileName={file.name} mime={file.mime} sizeBytes={file.bytes.length} />
        {progress ? (
          <TransferStatus progress={progress} />
        ) : (
          <Button compact variant="secondary" label={t('form.chooseAnother')} onPress={choose} />
        )}
        {refusalNotice}
      </Card>
      <DetailFields />
    </FormScreen>
  );
}

function Details({ document, ...frame }: Omit<Frame, 'title'> & { document: VaultDocument }) {
  const editor = useRecordEditor('documents', document);
  const viewer = useDocumentViewer();
  const actions = useDocumentActions(viewer)(document);
  return (
    <RecordFormScreen {...frame} editor={editor} deleteHelp={t('form.deleteHelp')}>
      <FileSummary {...document} />
      <TransferStatus {...viewer.stateOf(document)} />
      <DetailFields />
      <RowGroup>
        {actions.map(({ label, help, ...action }) => (
          <Row key={label} title={label} meta={help} {...action} />
        ))}
      </RowGroup>
    </RecordFormScreen>
  );
}

function DocumentForm({ records: { entity }, row }: RecordScreenProps<'documents'>) {
  const isOpen = useVaultStatus() === 'open';
  const frame = { subtitle: entity.name, backTo: `/entities/${entity.id}?tab=documents` };
  if (row) return <Details {...frame} document={row} />;
  if (isOpen) return <Upload {...frame} title={t('form.addTitle')} entityId={entity.id} />;
  return (
    <Screen {...frame} title={t('form.addTitle')}>
      <VaultGate />
    </Screen>
  );
}

export const DocumentScreen = recordScreen('documents', DocumentForm);
