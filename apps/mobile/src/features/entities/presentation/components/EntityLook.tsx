import {
  jurisdictionName,
  type Entity,
  type EntityType,
  type Registration,
} from '@entitybook/core/entities';
import { Chip, type IconName } from '@/components';
import type { Tone } from '@/infrastructure/theme';
import { t } from '../../strings';

const TYPE_LOOKS: Record<EntityType, { icon: IconName; tone: Tone }> = {
  LLC: { icon: 'briefcase', tone: 'accent' },
  'C-corp': { icon: 'business', tone: 'violet' },
  'S-corp': { icon: 'business', tone: 'success' },
  LP: { icon: 'people', tone: 'warning' },
  nonprofit: { icon: 'heart', tone: 'success' },
  other: { icon: 'cube', tone: 'primary' },
};

const STATUS_TONES: Record<Registration['status'], Tone> = {
  active: 'success',
  dormant: 'warning',
  pending: 'warning',
  dissolved: 'neutral',
  withdrawn: 'neutral',
};

/** The icon and colour by which an entity is recognised on every screen. */
export const lookOf = ({ type, status }: Entity) =>
  status === 'dissolved' ? { ...TYPE_LOOKS[type], tone: 'neutral' as const } : TYPE_LOOKS[type];

/** `LLC · Wyoming`. */
export const summaryOf = ({ type, jurisdiction }: Entity) =>
  [t(`type.${type}`), jurisdiction && jurisdictionName(jurisdiction)].filter(Boolean).join(' · ');

export const StatusChip = ({ status }: { status: Registration['status'] }) => (
  <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
);
