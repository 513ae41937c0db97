import {
  ENTITY_STATUSES,
  ENTITY_TYPES,
  jurisdictionName,
  jurisdictionsOf,
  type EntityQuery,
} from '@entitybook/core/entities';
import { choicesOf, Inline } from '@/components';
import { PickerChip } from '@/components/filters';
import { entityText } from '@/features/entities';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';

/** Each filter offers only the values that some entity has. */
export function EntityFilters({
  query,
  narrow,
}: {
  query: EntityQuery;
  narrow: (change: EntityQuery) => void;
}) {
  const { entities } = usePortfolio();
  const statuses = ENTITY_STATUSES.filter((status) =>
    entities.some(({ entity }) => entity.status === status),
  );
  const types = ENTITY_TYPES.filter((type) => entities.some(({ entity }) => entity.type === type));
  const places = choicesOf([...new Set(entities.flatMap(jurisdictionsOf))], jurisdictionName).sort(
    (a, b) => a.label.localeCompare(b.label),
  );
  return (
    <Inline wrap style={{ rowGap: 0 }}>
      <PickerChip
        label={t('filter.status')}
        choices={choicesOf(statuses, (status) => entityText(`status.${status}`))}
        value={query.status}
        onChange={(status) => narrow({ status })}
      />
      <PickerChip
        label={t('filter.type')}
        choices={choicesOf(types, (type) => entityText(`type.${type}`))}
        value={query.type}
        onChange={(type) => narrow({ type })}
      />
      <PickerChip
        label={t('filter.jurisdiction')}
        choices={places}
        value={query.jurisdiction}
        onChange={(jurisdiction) => narrow({ jurisdiction })}
      />
    </Inline>
  );
}
