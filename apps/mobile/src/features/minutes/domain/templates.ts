import type { Template } from '@entitybook/core/minutes';
import { t } from '../strings';

export type Wording = Pick<Template, 'id' | 'title' | 'body'>;

export const STARTERS: Wording[] = (['annual', 'bank', 'equity', 'distribution'] as const).map(
  (id) => ({
    id,
    title: t(`starters.${id}.title`),
    body: t(`starters.${id}.body`),
  }),
);

export function fillTemplate({ title, body }: Wording, company: string) {
  const fill = (text: string) => text.split('{company}').join(company);
  return { title: fill(title), body: fill(body) };
}
