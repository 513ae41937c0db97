import { findRow } from '@entitybook/core/records';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { IconButton, MissingScreen, Notice, Screen } from '@/components';
import { VaultGate } from '@/features/vault';
import { newId } from '@/infrastructure/crypto';
import { usePortfolio } from '@/infrastructure/store';
import { subjectOf, type Ground } from '../../domain/ground';
import { t } from '../../strings';
import { AiGate } from '../components/AiGate';
import { Chat } from '../components/Chat';
import { PastedExcerpt } from '../components/ChatIntro';
import { GroundForm } from '../components/GroundForm';
import { useRemoval } from '../hooks/useRemoval';

type Params = { id: string; entityId?: string; documentId?: string };

function linkedGround({ id, entityId, documentId }: Params): Ground | undefined {
  const groundId = documentId ?? entityId;
  if (id !== 'new' || !groundId) return undefined;
  return { groundType: documentId ? 'document' : 'entity', groundId, pastedText: null };
}

export function ConversationScreen() {
  const params = useLocalSearchParams<Params>();
  const navigation = useNavigation<{ replaceParams(params: Params): void }>();
  const portfolio = usePortfolio();
  const [draftId] = useState(newId);
  const id = params.id === 'new' ? draftId : params.id;
  const stored = findRow(portfolio, 'conversations', id);
  const ground = stored ?? linkedGround(params);
  const subject = ground && subjectOf(portfolio, ground);
  const removal = useRemoval('conversations', id);

  if (params.id === 'new' && !ground) {
    return (
      <AiGate title={t('list.new')} backTo="/chat">
        <GroundForm />
      </AiGate>
    );
  }
  if (!ground || !subject) return <MissingScreen />;

  const header = stored?.pastedText && <PastedExcerpt conversation={stored} />;
  return (
    <AiGate title={subject} backTo="/chat" isOpen={stored !== undefined}>
      <Screen
        title={subject}
        subtitle={t('list.title')}
        backTo="/chat"
        actions={stored && <IconButton {...removal.button} />}
      >
        {removal.error && <Notice tone="danger" message={removal.error} />}
        <VaultGate>
          <Chat
            key={id}
            id={id}
            ground={ground}
            header={header}
            onStored={() => navigation.replaceParams({ id })}
          />
        </VaultGate>
      </Screen>
    </AiGate>
  );
}
