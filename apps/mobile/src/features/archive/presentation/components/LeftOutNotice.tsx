import type { VaultDocument } from '@entitybook/core/vault';
import { Notice } from '@/components';
import { t } from '../../strings';

const NAMES_SHOWN = 10;

interface LeftOutProps {
  documents: VaultDocument[];
  title?: 'leftOut' | 'restore.missing';
}

export function LeftOutNotice({ documents, title = 'leftOut' }: LeftOutProps) {
  if (documents.length === 0) return null;
  const names = documents.slice(0, NAMES_SHOWN).map(({ fileName }) => fileName);
  if (documents.length > NAMES_SHOWN) names.push('…');
  return (
    <Notice
      tone="warning"
      title={t(title, { count: documents.length })}
      message={names.join('\n')}
    />
  );
}
