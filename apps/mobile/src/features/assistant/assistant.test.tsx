import { readFileSync } from 'node:fs';
import path from 'node:path';
import { applyEdits, draftRow } from '@entitybook/core/records';
import { portfolioBuilder } from '@entitybook/core/testing';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Image } from 'react-native';
import { readDocument } from '@/features/vault';
import { api, useSession } from '@/infrastructure/api';
import { saveChanges, storedPortfolio } from '@/infrastructure/store';
import { useRecords } from '@/infrastructure/store/state';
import { ConversationScreen, ReviewScreen } from '.';

jest.mock('@/infrastructure/api/generated/sdk.gen');
jest.mock('@/infrastructure/store/sync');
jest.mock('../../infrastructure/pdf-text/reader-script.generated', () => ({ readerScript: '' }), {
  virtual: true,
});
jest.mock('@/features/vault', () => ({
  VaultGate: ({ children }) => children,
  useVaultStatus: () => 'open',
  readDocument: jest.fn(),
  sealText: async (text) => `sealed ${text}`,
  unsealText: async (text) => text.replace('sealed ', ''),
}));

const FIXTURES = path.join(__dirname, '../../../../../e2e/fixtures/assistant');
const CONSENTED = { id: 'owner', aiConsentAt: '2027-01-06T12:00:00.000Z' };
const RESULT = { kind: 'filing', summary: 'A notice.', actions: [] };

function show(route, mime, profile = CONSENTED) {
  const book = portfolioBuilder();
  const { id: entityId } = book.add('entities', { name: 'Example Labs, Inc.' });
  const keys = { iv: 'A'.repeat(16), wrappedFileKey: 'AAAA' };
  const fileName = `contract.${mime}`;
  const { id } = book.add('documents', { entityId, fileName, mime, sizeBytes: 1, ...keys });
  readDocument.mockResolvedValue(Uint8Array.from(readFileSync(path.join(FIXTURES, fileName))));
  useSession.setState({ session: { accountId: 'owner', tokens: {} } });
  useRecords.setState({ profile, portfolio: book.portfolio() });
  renderRouter(
    { review: ReviewScreen, 'conversations/[id]': ConversationScreen },
    { initialUrl: `${route}?documentId=${id}` },
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  api.aiReview.mockResolvedValue({ data: { result: RESULT, isSample: false, isTruncated: false } });
  saveChanges.mockImplementation(async (changes) => {
    const saved = changes.map(({ type, id, fields }) => ({
      type,
      row: draftRow(type, { id, ...fields }),
    }));
    useRecords.setState({ portfolio: applyEdits(storedPortfolio(), { saved }) });
  });
});

it('reviews a PDF with the text that the WebView gives back', async () => {
  show('/review', 'pdf');
  fireEvent.press(screen.getByText('Start review'));
  const webView = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  await act(async () => webView.props.onMessage({ nativeEvent: { data: '{"text":"The terms"}' } }));

  expect(await screen.findByText('Follow-up actions')).toBeTruthy();
  expect(api.aiReview).toHaveBeenCalledWith({
    body: { kind: 'contract', text: 'The terms', isTruncated: false },
    timeout: 120_000,
  });
});

it('chats about a DOCX, shows no image, and keeps the conversation on screen', async () => {
  const answer = '# Fees\n\n- **Thirty** days ![x](https://example.com/x.png)';
  api.aiChat.mockResolvedValue({ data: { answer, isSample: true } });
  show('/conversations/new', 'docx');
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'When do we pay?');
  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByText('Thirty')).toBeTruthy();
  expect(screen.getByText('Not legal or tax advice')).toBeTruthy();
  expect(screen.getByText('Sample')).toBeTruthy();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(api.aiChat.mock.lastCall[0].body.grounding.text).toContain('due in thirty days');
  const { conversations, messages } = storedPortfolio().owner;
  expect(messages[0].content).toBe('sealed When do we pay?');
  expect(screen).toHavePathname(`/conversations/${conversations[0].id}`);
});

it('offers no review after a revoke', () => {
  show('/review', 'pdf', { id: 'owner', aiConsentAt: null, aiConsentRevoked: true });
  expect(screen.getByText('AI features are off')).toBeTruthy();
  expect(screen.queryByText('Start review')).toBeNull();
});

it('makes no call if consent is revoked while the document is being read', async () => {
  show('/review', 'pdf');
  fireEvent.press(screen.getByText('Start review'));
  const { onMessage } = (await waitFor(() => screen.UNSAFE_getByType('WebView'))).props;
  await act(async () => useRecords.setState({ profile: { id: 'owner', aiConsentRevoked: true } }));
  await act(async () => onMessage({ nativeEvent: { data: '{"text":"The terms"}' } }));
  expect(api.aiReview).not.toHaveBeenCalled();
});
