import { formatDate, localDateOf } from '@entitybook/core/common';
import type { VaultDocument } from '@entitybook/core/vault';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, IconTile, Inline, Text, Touchable } from '@/components';
import { useIsReadOnly } from '@/infrastructure/store';
import { SPACE } from '@/infrastructure/theme';
import { formatFileSize } from '../../domain/listing';
import { t } from '../../strings';
import type { DocumentViewer } from '../hooks/useDocumentViewer';
import { TransferStatus } from './TransferStatus';

type FileFacts = Pick<VaultDocument, 'fileName' | 'mime' | 'sizeBytes'> & { uploadedAt?: string };

export function FileSummary({ fileName, mime, sizeBytes, uploadedAt }: FileFacts) {
  const day = uploadedAt && formatDate(localDateOf(new Date(uploadedAt)));
  return (
    <Inline gap="md">
      <IconTile name="document-text-outline" tone={mime === 'pdf' ? 'danger' : 'accent'} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={3}>
          {fileName}
        </Text>
        <Text variant="meta">
          {[mime.toUpperCase(), formatFileSize(sizeBytes), day].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Inline>
  );
}

interface DocumentRowProps {
  document: VaultDocument;
  viewer: DocumentViewer;
  onMore: () => void;
}

export function DocumentRow({ document, viewer, onMore }: DocumentRowProps) {
  const readOnly = useIsReadOnly();
  return (
    <Card style={styles.card}>
      <Inline gap="none">
        {/* Offline the file cannot be fetched, which its sheet shows. */}
        <Touchable onPress={readOnly ? onMore : () => viewer.view(document)} style={styles.summary}>
          <FileSummary {...document} />
        </Touchable>
        <Column style={styles.more}>
          <IconButton
            icon="ellipsis-horizontal"
            tone="neutral"
            label={t('list.more', { name: document.fileName })}
            onPress={onMore}
          />
        </Column>
      </Inline>
      <TransferStatus {...viewer.stateOf(document)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  summary: { flex: 1 },
  more: { marginRight: -SPACE.md },
});
