import { isFormer, type Member } from '@entitybook/core/people';
import { Chip, Inline } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../strings';

export function MemberChips({ member }: { member: Member }) {
  const hasLeft = isFormer(member, useToday());
  if (!member.isMe && !member.linkedEntityId && !hasLeft && !member.canSign) return null;
  return (
    <Inline wrap gap="xs">
      {member.isMe && <Chip label={t('you')} tone="primary" />}
      {member.linkedEntityId && <Chip label={t('yourEntity')} tone="primary" />}
      {hasLeft && <Chip label={t('former')} />}
      {member.canSign && !hasLeft && <Chip label={t('canSign')} tone="success" />}
    </Inline>
  );
}
