import type { Member } from '@entitybook/core/people';
import { openURL } from 'expo-linking';
import {
  Button,
  Card,
  Column,
  IconTile,
  Inline,
  open,
  Text,
  toast,
  type Action,
} from '@/components';
import { entityLink } from '@/features/entities';
import { useToday } from '@/infrastructure/store';
import { mailLink, phoneLink } from '../../domain/contact-links';
import { roleOf } from '../../domain/roster';
import { t } from '../../strings';
import { memberLook } from './member-look';
import { MemberChips } from './MemberChips';

const handOver = (link: string) => void openURL(link).catch(() => toast(t('page.cannotOpen')));

function actionsFor({ email, phone, linkedEntityId }: Member): Action[] {
  const dial = phone && phoneLink(phone);
  const actions: Action[] = [];
  if (email)
    actions.push({ label: t('page.mail'), icon: 'mail', onPress: () => handOver(mailLink(email)) });
  if (dial) actions.push({ label: t('page.call'), icon: 'call', onPress: () => handOver(dial) });
  if (linkedEntityId)
    actions.push({
      label: t('page.openEntity'),
      icon: 'business',
      onPress: () => open(entityLink(linkedEntityId)),
    });
  return actions;
}

export function PersonHeader({ member }: { member: Member }) {
  const { icon, tone } = memberLook(member, useToday());
  const actions = actionsFor(member);
  return (
    <Card>
      <Inline gap="lg">
        <IconTile name={icon} tone={tone} size={64} />
        <Column gap="xs" grow>
          <Text variant="strong">{roleOf(member)}</Text>
          <MemberChips member={member} />
        </Column>
      </Inline>
      {actions.length > 0 && (
        <Inline wrap>
          {actions.map((action) => (
            <Column key={action.label} style={{ flexGrow: 1 }}>
              <Button variant="secondary" compact {...action} />
            </Column>
          ))}
        </Inline>
      )}
    </Card>
  );
}
