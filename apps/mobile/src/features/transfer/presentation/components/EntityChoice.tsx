import { choose, RowCard, type Choice } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';

type Id = string | null | undefined;

interface EntityChoiceProps {
  label: string;
  value: Id;
  /** Offered before the entities. */
  others?: Choice<Id>[];
  onChange: (entityId: Id) => void;
}

export function EntityChoice({ label, value, others = [], onChange }: EntityChoiceProps) {
  const { entities } = usePortfolio();
  const choices: Choice<Id>[] = [
    ...others,
    ...entities.map(({ entity }) => ({ value: entity.id, label: entity.name })),
  ];
  const pick = async () => {
    const picked = await choose({ title: label, choices, value });
    if (picked) onChange(picked.value);
  };
  return (
    <RowCard
      icon="business"
      tone="primary"
      title={choices.find((choice) => choice.value === value)?.label ?? t('chooseEntity')}
      meta={label}
      onPress={pick}
    />
  );
}
