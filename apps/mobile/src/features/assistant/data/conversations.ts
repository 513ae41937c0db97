import type { Message, Turn } from '@entitybook/core/assistant';
import type { Change } from '@entitybook/core/records';
import { sealText, unsealText } from '@/features/vault';
import { newId } from '@/infrastructure/crypto';
import { saveChanges } from '@/infrastructure/store';
import type { Ground } from '../domain/ground';

export const conversationCreation = (id: string, ground: Ground): Change => ({
  op: 'create',
  type: 'conversations',
  id,
  fields: ground,
});

export async function startTextConversation(id: string, text: string) {
  const pastedText = await sealText(text, id);
  await saveChanges([conversationCreation(id, { groundType: 'text', groundId: null, pastedText })]);
}

export async function messageCreation(
  conversationId: string,
  { role, content }: Turn,
  isSample = false,
): Promise<Change> {
  const id = newId();
  const fields = { conversationId, role, isSample, content: await sealText(content, id) };
  return { op: 'create', type: 'messages', id, fields };
}

export const openMessage = async (message: Message): Promise<Message> => ({
  ...message,
  content: await unsealText(message.content, message.id),
});

export const openMessages = (messages: readonly Message[]) =>
  Promise.all(messages.map(openMessage));

export const openPastedText = ({ id, pastedText }: Ground & { id: string }) =>
  unsealText(pastedText ?? '', id);
