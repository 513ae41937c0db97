import { REVIEW_KINDS, type ReviewKind } from '@entitybook/core/assistant';
import { Column, Icon, IconTile, Text, Touchable, type IconName } from '@/components';
import { createStyles, RADIUS, SPACE } from '@/infrastructure/theme';
import { t } from '../../strings';

const ICONS: Record<ReviewKind, IconName> = {
  contract: 'create',
  tax_form: 'calculator',
  filing: 'shield-checkmark',
};

interface KindPickerProps {
  value: ReviewKind;
  onChange: (kind: ReviewKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('review.kindLabel')}>
      {REVIEW_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.option, kind === value && styles.chosen]}
        >
          <IconTile name={ICONS[kind]} tone="accent" />
          <Column gap="none" grow>
            <Text variant="strong">{t(`review.kind.${kind}`)}</Text>
            <Text variant="meta">{t(`review.kindHelp.${kind}`)}</Text>
          </Column>
          {kind === value ? (
            <Icon name="checkmark-circle" size={24} tone="primary" />
          ) : (
            <Icon name="ellipse-outline" size={24} />
          )}
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary },
}));
