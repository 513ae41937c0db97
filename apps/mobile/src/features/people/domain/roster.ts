import { foldText, memoize, type IsoDate } from '@entitybook/core/common';
import { byName } from '@entitybook/core/entities';
import { isFormer, type Member } from '@entitybook/core/people';
import { t } from '../strings';

export const FORMER_HEADING = 'former';

/** `Director · CEO`. */
export const roleOf = ({ role, title }: Member) =>
  role === 'other' && title ? title : [t(`role.${role}`), title].filter(Boolean).join(' · ');

const inOrder = memoize((members: readonly Member[]) =>
  [...members].sort((a, b) => Number(b.isMe) - Number(a.isMe) || byName(a, b)),
);

/** Me, then the others by name, then those who have left, under a heading. */
export function rosterOf(
  members: readonly Member[],
  search: string,
  today: IsoDate,
): (Member | typeof FORMER_HEADING)[] {
  const wanted = foldText(search);
  const found = inOrder(members).filter(
    (member) =>
      !wanted ||
      foldText(`${member.name} ${roleOf(member)} ${member.email ?? ''}`).includes(wanted),
  );
  const former = found.filter((member) => isFormer(member, today));
  const current = found.filter((member) => !isFormer(member, today));
  return former.length > 0 ? [...current, FORMER_HEADING, ...former] : current;
}
