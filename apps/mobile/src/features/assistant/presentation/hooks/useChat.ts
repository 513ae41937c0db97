import { cleanText, lastTurns, type CappedText } from '@entitybook/core/assistant';
import { entityGrounding } from '@entitybook/core/assistant/grounding';
import { findEntity, findRow, type Change } from '@entitybook/core/records';
import { useRef, useState } from 'react';
import { useLeaveGuard, useTask } from '@/components';
import { saveChanges, usePortfolio, useToday } from '@/infrastructure/store';
import { requestAnswer } from '../../data/ai';
import {
  conversationCreation,
  messageCreation,
  openMessages,
  openPastedText,
} from '../../data/conversations';
import { findDocument, messagesOf, type Ground } from '../../domain/ground';
import { t } from '../../strings';
import { useDocumentText } from './useDocumentText';
import { useOpened } from './useOpened';

export interface ChatProps {
  id: string;
  ground: Ground;
  /** A new conversation is stored with its first answer. */
  onStored: () => void;
}

export function useChat({ id, ground, onStored }: ChatProps) {
  const portfolio = usePortfolio();
  const today = useToday();
  const sealed = messagesOf(portfolio, id);
  const history = useOpened(sealed, openMessages);
  const documentText = useDocumentText();
  const { run, busy, error } = useTask();
  const [question, setQuestion] = useState('');
  const [sent, setSent] = useState({ content: '', after: 0 });
  const [isTruncated, setTruncated] = useState(false);
  const unsaved = useRef<{ content: string; changes: Change[] }>(null);
  useLeaveGuard(question.trim() !== '' && !busy);

  async function groundingText(): Promise<CappedText> {
    if (ground.groundType === 'text') return cleanText(await openPastedText({ ...ground, id }));
    const document = findDocument(portfolio, ground.groundId);
    if (document) return documentText.read(document);
    return entityGrounding(portfolio, findEntity(portfolio, ground.groundId)!, today);
  }

  async function exchange(content: string): Promise<Change[]> {
    const grounding = { type: ground.groundType, ...(await groundingText()) };
    setTruncated(grounding.isTruncated);
    const asked = { role: 'user' as const, content };
    const turns = lastTurns([...(await openMessages(sealed)), asked]);
    const { answer, isSample } = await requestAnswer({ grounding, turns });
    return [
      ...(findRow(portfolio, 'conversations', id) ? [] : [conversationCreation(id, ground)]),
      await messageCreation(id, asked),
      await messageCreation(id, { role: 'assistant', content: answer }, isSample),
    ];
  }

  const send = (typed = question) =>
    void run(async () => {
      const content = cleanText(typed).text;
      if (!content) return;
      setQuestion(typed);
      setSent({ content, after: sealed.length });
      // After a failed save, a retry saves the same answer and does not pay for another.
      if (unsaved.current?.content !== content) {
        unsaved.current = { content, changes: await exchange(content) };
      }
      await saveChanges(unsaved.current.changes);
      unsaved.current = null;
      setQuestion('');
      onStored();
    });

  const messages = history.value;
  // The question stays up as pending until its stored copy has been opened.
  const isPending = sent.content !== '' && !error && messages?.length === sent.after;
  const isReading = ground.groundType === 'document' && !documentText.extracted;
  return {
    messages,
    historyError: history.error,
    pending: isPending
      ? { content: sent.content, status: t(isReading ? 'chat.reading' : 'chat.thinking') }
      : undefined,
    composer: { question, onChange: setQuestion, onSend: () => send(), busy, error },
    send,
    isTruncated,
    readerHost: documentText.host,
  };
}
