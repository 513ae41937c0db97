import { capText, type GroundType } from '@entitybook/core/assistant';
import { Button, Card, Column, EmptyState, Text, type IconName } from '@/components';
import { openPastedText } from '../../data/conversations';
import type { Ground } from '../../domain/ground';
import { t } from '../../strings';
import { useOpened } from '../hooks/useOpened';

const EXCERPT_CHARACTERS = 600;

export const GROUND_ICONS: Record<GroundType, IconName> = {
  entity: 'business',
  document: 'document-text',
  text: 'clipboard',
};

const ABOUT_A_TEXT = ['summary', 'duties'] as const;
const ABOUT_AN_ENTITY = ['deadlines', 'owners', 'taxes'] as const;

/** What an empty conversation shows: what will be sent, and questions to begin with. */
export function ChatIntro({
  type,
  onAsk,
}: {
  type: GroundType;
  onAsk: (question: string) => void;
}) {
  const starters = type === 'entity' ? ABOUT_AN_ENTITY : ABOUT_A_TEXT;
  return (
    <Column gap="sm">
      <EmptyState
        icon={GROUND_ICONS[type]}
        title={t(`chat.intro.${type}`)}
        help={t(`ground.help.${type}`)}
      />
      {starters
        .map((starter) => t(`chat.starters.${starter}`))
        .map((label) => (
          <Button
            key={label}
            compact
            online
            variant="secondary"
            label={label}
            onPress={() => onAsk(label)}
          />
        ))}
    </Column>
  );
}

export function PastedExcerpt({ conversation }: { conversation: Ground & { id: string } }) {
  const { value } = useOpened(conversation, openPastedText);
  return (
    <Card>
      <Text variant="meta" numberOfLines={3}>
        {capText(value ?? '', EXCERPT_CHARACTERS).text}
      </Text>
    </Card>
  );
}
