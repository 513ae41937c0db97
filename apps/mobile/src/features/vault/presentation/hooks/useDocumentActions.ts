import type { VaultDocument } from '@entitybook/core/vault';
import { open, type SheetOption } from '@/components';
import { useProfile } from '@/infrastructure/store';
import { t } from '../../strings';
import type { DocumentViewer } from './useDocumentViewer';

/** What can be done with a document's contents. */
export function useDocumentActions(viewer: DocumentViewer) {
  const offersAi = !useProfile()?.aiConsentRevoked;
  return (document: VaultDocument): SheetOption[] => {
    const option = (action: 'open' | 'review' | 'chat') => ({
      label: t(`actions.${action}`),
      help: t(`actions.${action}Help`),
      online: true,
    });
    const aiOptions: SheetOption[] = [
      {
        ...option('review'),
        icon: 'sparkles-outline',
        tone: 'violet',
        onPress: () => open(`/review?documentId=${document.id}`),
      },
      {
        ...option('chat'),
        icon: 'chatbubbles-outline',
        tone: 'violet',
        onPress: () => open(`/conversations/new?documentId=${document.id}`),
      },
    ];
    return [
      {
        ...option('open'),
        icon: 'open-outline',
        tone: 'accent',
        onPress: () => viewer.view(document),
      },
      ...(offersAi ? aiOptions : []),
    ];
  };
}
