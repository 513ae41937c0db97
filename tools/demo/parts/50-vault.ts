import { renderPdf } from '@entitybook/core/pdf';
import { pdfFonts } from '../../../packages/core/src/testing/pdf';
import { uploadDocument } from '../../harness/vault';

const LABS = 'Example Labs, Inc.';
const HOLDINGS = 'Example Holdings LLC';

const DOCUMENTS = [
  {
    of: LABS,
    title: 'Certificate of incorporation',
    category: 'articles',
    clauses: [
      `The corporation is named ${LABS}`,
      'It may issue 10,000,000 shares of common stock, each with a par value of $0.00001.',
    ],
  },
  {
    of: LABS,
    title: 'Bylaws',
    category: 'bylaws',
    clauses: [
      'The stockholders meet once a year to elect the directors.',
      'The board may act without a meeting if every director agrees in writing.',
    ],
  },
  {
    of: LABS,
    title: 'Consulting agreement',
    category: 'contract',
    clauses: [
      `Consultant designs screens for ${LABS} at $150 an hour, payable 30 days after each invoice.`,
      'This agreement renews each year unless either side gives 60 days of notice.',
      'The company owns all work once it is paid for.',
      'The company covers any claim against Consultant, with no limit.',
    ],
  },
  {
    of: LABS,
    title: '409A report 2026',
    category: 'other',
    clauses: ['On February 16, 2026 a share of common stock was worth $0.05.'],
    async proves(api, { id, entityId }) {
      const valuation = await api.find('valuations', { entityId, date: '2026-02-16' });
      await api.update('valuations', valuation, { documentId: id });
    },
  },
  {
    of: HOLDINGS,
    title: 'Operating agreement',
    category: 'operating_agreement',
    clauses: [`Founder A is the only member of ${HOLDINGS}, and manages it.`],
  },
];

export async function enter(api) {
  for (const { of, title, category, clauses, proves } of DOCUMENTS) {
    const blocks = clauses.map((text, index) => ({
      kind: 'paragraph',
      text: `${index + 1}. ${text}`,
    }));
    const footer = 'An example for the demo, not a form to use';
    const { bytes } = await renderPdf({ title, subtitle: of, footer, blocks }, pdfFonts);
    const { id: entityId } = await api.find('entities', { name: of });
    const document = await uploadDocument(api, api.vaultKey, {
      entityId,
      fileName: `${title}.pdf`,
      category,
      bytes,
    });
    await proves?.(api, document);
  }
}
