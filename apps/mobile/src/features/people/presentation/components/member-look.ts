import type { IsoDate } from '@entitybook/core/common';
import { isFormer, type Member } from '@entitybook/core/people';
import type { IconName } from '@/components';
import type { Tone } from '@/infrastructure/theme';

export function memberLook(member: Member, today: IsoDate): { icon: IconName; tone: Tone } {
  const isPerson = member.kind === 'individual' && member.linkedEntityId === null;
  const isMine = member.isMe || member.linkedEntityId !== null;
  return {
    icon: isPerson ? 'person' : 'business',
    tone: isFormer(member, today) ? 'neutral' : isMine ? 'primary' : 'accent',
  };
}
