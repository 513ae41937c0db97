import { formatDate } from '@entitybook/core/common';
import { BOI_STATUSES, type Entity } from '@entitybook/core/entities';
import {
  Card,
  choicesOf,
  Fact,
  Notice,
  open,
  Section,
  Segmented,
  Text,
  useTask,
} from '@/components';
import { saveChanges, useToday } from '@/infrastructure/store';
import { t } from '../../strings';

export function BoiCard({ entity }: { entity: Entity }) {
  const today = useToday();
  const { run, error } = useTask();
  const setStatus = (boiStatus: Entity['boiStatus']) => {
    const boiFiledDate = entity.boiFiledDate ?? (boiStatus === 'filed' ? today : null);
    return run(() =>
      saveChanges([
        { op: 'update', type: 'entities', id: entity.id, fields: { boiStatus, boiFiledDate } },
      ]),
    );
  };
  return (
    <Section title={t('boi.title')}>
      <Card>
        <Segmented
          online
          label={t('boi.status')}
          choices={choicesOf(BOI_STATUSES, (status) => t(`boi.${status}`))}
          value={entity.boiStatus}
          onChange={setStatus}
        />
        {error && <Notice tone="danger" message={error} />}
        {entity.boiStatus === 'filed' && (
          <Fact
            label={t('boi.filedDate')}
            value={entity.boiFiledDate ? formatDate(entity.boiFiledDate) : t('boi.noDate')}
            onPress={() => open(`/entities/${entity.id}/boi`)}
          />
        )}
        <Text variant="meta">{t('boi.exemption')}</Text>
      </Card>
    </Section>
  );
}
