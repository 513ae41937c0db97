import { foldText, formatNumber, groupBy, memoize } from '@entitybook/core/common';
import {
  DOCUMENT_CATEGORIES,
  type DocumentCategory,
  type VaultDocument,
} from '@entitybook/core/vault';

export type ListItem = DocumentCategory | VaultDocument;

/** Each category that has documents, followed by them, newest first. */
const byCategory = memoize((documents: readonly VaultDocument[]): ListItem[] => {
  const groups = groupBy([...documents].reverse(), (document) => document.category);
  return DOCUMENT_CATEGORIES.flatMap((category) => {
    const group = groups.get(category);
    return group ? [category, ...group] : [];
  });
});

export function listDocuments(documents: readonly VaultDocument[], query: string) {
  const wanted = foldText(query);
  return byCategory(
    wanted ? documents.filter(({ fileName }) => foldText(fileName).includes(wanted)) : documents,
  );
}

export function formatFileSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber((bytes / 2 ** 20).toFixed(1))} MB`;
}
