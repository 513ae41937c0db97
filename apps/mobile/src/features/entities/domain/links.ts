import type { Fields } from '@entitybook/core/records';

/** An entity's page, or a page under it such as `members/new`. */
export const entityLink = (entityId: string, page?: string) =>
  page ? `/entities/${entityId}/${page}` : `/entities/${entityId}`;

export const tabLink = (entityId: string, tab: string) => `${entityLink(entityId)}?tab=${tab}`;

/** The part of the entity form that holds one field. */
export const fieldLink = (entityId: string, field: keyof Fields<'entities'>) =>
  entityLink(entityId, `edit?field=${field}`);
