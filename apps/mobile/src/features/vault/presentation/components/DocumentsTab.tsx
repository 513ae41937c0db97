import type { VaultDocument } from '@entitybook/core/vault';
import { useState } from 'react';
import {
  EmptyState,
  open,
  PageList,
  SearchBar,
  Section,
  showOptions,
  Text,
  type EntitySection,
  type EntityTabProps,
  type SheetOption,
} from '@/components';
import { listDocuments } from '../../domain/listing';
import { t } from '../../strings';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { startAddingDocument } from '../hooks/useDocumentUpload';
import { useDocumentViewer } from '../hooks/useDocumentViewer';
import { useVaultStatus } from '../hooks/useVaultStatus';
import { DocumentRow } from './DocumentRow';
import { LockedNotice } from './LockedNotice';

const LONGEST_UNSEARCHED_LIST = 8;

const addOption = (entityId: string): SheetOption => ({
  label: t('list.add'),
  help: t('list.addHelp'),
  icon: 'document-attach-outline',
  online: true,
  onPress: () => startAddingDocument(entityId),
});

const editOption = ({ entityId, id }: VaultDocument): SheetOption => ({
  label: t('actions.edit'),
  help: t('actions.editHelp'),
  icon: 'create-outline',
  online: true,
  onPress: () => open(`/entities/${entityId}/documents/${id}`),
});

function DocumentsTab({ records: { entity, documents }, header }: EntityTabProps) {
  const locked = useVaultStatus() === 'locked';
  const viewer = useDocumentViewer();
  const actionsFor = useDocumentActions(viewer);
  const [query, setQuery] = useState('');
  const add = { ...addOption(entity.id), icon: 'add' } as const;
  const isEmpty = documents.length === 0;
  return (
    <PageList
      items={listDocuments(documents, query)}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      shapeOf={(item) => typeof item}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Section quiet title={t(`categories.${item}`)} />
        ) : (
          <DocumentRow
            document={item}
            viewer={viewer}
            onMore={() => showOptions(item.fileName, [...actionsFor(item), editOption(item)])}
          />
        )
      }
      header={
        <>
          {header}
          {locked && !isEmpty && <LockedNotice />}
          {!isEmpty && (
            <Section title={t('list.count', { count: documents.length })} action={add} />
          )}
          {(documents.length > LONGEST_UNSEARCHED_LIST || query !== '') && (
            <SearchBar label={t('list.search')} value={query} onChange={setQuery} />
          )}
        </>
      }
      empty={
        isEmpty ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t('list.emptyTitle')}
            help={t('list.emptyHelp')}
            action={add}
          />
        ) : (
          <Text tone="muted">{t('list.noMatches')}</Text>
        )
      }
    />
  );
}

export const documentsSection: EntitySection = {
  key: 'documents',
  label: t('documents'),
  Tab: DocumentsTab,
  addOptions: ({ entity }) => [addOption(entity.id)],
};
