import type { Entity } from '@entitybook/core/entities';
import { DateField, RecordFormScreen, useRecordEditor, WithEntity } from '@/components';
import { t } from '../../strings';

function BoiDateForm({ entity }: { entity: Entity }) {
  const editor = useRecordEditor('entities', entity);
  return (
    <RecordFormScreen
      editor={editor}
      title={t('boi.title')}
      subtitle={entity.name}
      removal={undefined}
      backTo={`/entities/${entity.id}?tab=compliance`}
    >
      <DateField name="boiFiledDate" label={t('boi.filedDate')} />
    </RecordFormScreen>
  );
}

export const BoiDateScreen = () => (
  <WithEntity>{({ entity }) => <BoiDateForm entity={entity} />}</WithEntity>
);
