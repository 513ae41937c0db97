import { randomUUID } from 'node:crypto';
import { readDocument, sealText, unsealText } from '../../tools/harness/vault';

/** A chat about pasted text and a review of `document`, sealed as the app seals them. */
export async function addSealedRows(api, document) {
  const add = (records, fields) => {
    const id = randomUUID();
    return api.create(records, { id, ...fields((text) => sealText(api.vaultKey, text, id)) });
  };
  const chat = await add('conversations', (seal) => ({
    groundType: 'text',
    pastedText: seal('Pasted clause № 1'),
  }));
  await add('messages', (seal) => ({
    conversationId: chat.id,
    role: 'user',
    content: seal('What does it mean?'),
  }));
  await add('reviews', (seal) => ({
    documentId: document.id,
    kind: 'contract',
    result: { sealed: seal(JSON.stringify({ summary: 'It renews yearly.' })) },
  }));
}

const OWN_TO_AN_ACCOUNT = ['ownerId', 'revision', 'storagePath', 'iv', 'wrappedFileKey'];

export const portable = ({ records, history }) =>
  JSON.parse(JSON.stringify({ records, history }), (key, value) =>
    OWN_TO_AN_ACCOUNT.includes(key) ? undefined : value,
  );

/** All that an account holds, decrypted with its own key, in a form that two accounts can share. */
export async function contentsOf(api) {
  const { records, history } = await api.post('/account/export');
  for (const document of records.documents) {
    document.file = (await readDocument(api, api.vaultKey, document)).toString('base64');
  }
  const opened = (text, { id }) => text && unsealText(api.vaultKey, text, id);
  for (const row of records.conversations) row.pastedText = opened(row.pastedText, row);
  for (const row of records.messages) row.content = opened(row.content, row);
  for (const row of records.reviews) row.result = JSON.parse(opened(row.result.sealed, row));
  return portable({ records, history });
}
