import { AI_LIMITS, cleanText, GROUND_TYPES } from '@entitybook/core/assistant';
import { field } from '@entitybook/core/common';
import { findEntity } from '@entitybook/core/records';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { choicesOf, useZodForm } from '@/components';
import { newId } from '@/infrastructure/crypto';
import { usePortfolio } from '@/infrastructure/store';
import { startTextConversation } from '../../data/conversations';
import { allDocuments } from '../../domain/ground';
import { t } from '../../strings';

/** A little past the cap, so that the conversation can still tell that its text was cut. */
const KEPT_CHARACTERS = AI_LIMITS.textCharacters + 1_000;

const groundSchema = z.discriminatedUnion('groundType', [
  z.object({ groundType: z.literal('entity'), entityId: field.id() }),
  z.object({ groundType: z.literal('document'), documentId: field.id() }),
  z.object({
    groundType: z.literal('text'),
    text: z
      .string()
      .default('')
      .transform((pasted) => cleanText(pasted, KEPT_CHARACTERS).text)
      .pipe(field.text(KEPT_CHARACTERS)),
  }),
]);

export function useGroundForm() {
  const portfolio = usePortfolio();
  const entities = portfolio.entities.map(({ entity }) => ({
    value: entity.id,
    label: entity.name,
  }));
  const documents = allDocuments(portfolio).map(({ id, fileName, entityId }) => ({
    value: id,
    label: fileName,
    help: findEntity(portfolio, entityId)?.entity.name,
  }));
  const form = useZodForm(groundSchema, {
    groundType: entities.length > 0 ? 'entity' : 'text',
    entityId: entities.length === 1 ? entities[0]?.value : null,
    documentId: null,
    text: '',
  });
  const [groundType, text] = useWatch({ control: form.control, name: ['groundType', 'text'] });

  async function start(chosen: z.output<typeof groundSchema>) {
    if (chosen.groundType === 'entity') return `/conversations/new?entityId=${chosen.entityId}`;
    if (chosen.groundType === 'document') {
      return `/conversations/new?documentId=${chosen.documentId}`;
    }
    const id = newId();
    await startTextConversation(id, chosen.text);
    return `/conversations/${id}`;
  }

  return {
    form,
    start,
    groundType: groundType as (typeof GROUND_TYPES)[number],
    groundTypes: choicesOf(GROUND_TYPES, (type) => t(`ground.${type}`)),
    entities,
    documents,
    isTruncated: text?.length > AI_LIMITS.textCharacters,
  };
}
