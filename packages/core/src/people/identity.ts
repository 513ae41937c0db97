import { foldText, type IsoDate } from '../common';
import type { Member } from './schemas';

/** From the day after their end date. */
export const isFormer = (member: Member, today: IsoDate) => (member.endDate ?? today) < today;

/** The same for every row that is marked as me, or as one entity. Others stand for themselves. */
export const identityOf = (member: Member) =>
  member.isMe ? 'me' : (member.linkedEntityId ?? member.id);

const isMarked = (member: Member) => identityOf(member) !== member.id;

/** Marks settle it, then e-mail addresses where both rows have one, then names. */
export function isSamePerson(a: Member, b: Member): boolean {
  if (isMarked(a) || isMarked(b)) return identityOf(a) === identityOf(b);
  if (a.email && b.email) return foldText(a.email) === foldText(b.email);
  return foldText(a.name) === foldText(b.name);
}
