import { LIMITS } from '@entitybook/core/common';
import type { EntityRecords } from '@entitybook/core/records';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { Column, FormScreen, MoreFields, WithEntity } from '@/components';
import { storedPortfolio, storedProfile } from '@/infrastructure/store';
import { entityLink } from '../../domain/links';
import { t } from '../../strings';
import { BasicFields } from '../components/BasicFields';
import { FIELD_GROUPS } from '../components/field-groups';
import { useEntityForm } from '../hooks/useEntityForm';
import { useEntityRemoval } from '../hooks/useEntityRemoval';
import { useLinkedField } from '../hooks/useLinkedField';

function EntityForm({ records }: { records?: EntityRecords }) {
  const { editor, renaming, save } = useEntityForm(records?.entity);
  const linkedField = useLinkedField(editor.form);
  const remove = useEntityRemoval();
  const group = FIELD_GROUPS.find(({ fields }) => fields.some((name) => name === linkedField));

  const removeAndLeave = async (doomed: EntityRecords) => {
    const outcome = await remove(doomed);
    if (!outcome) return false;
    return outcome === 'deleted' && !router.canGoBack() ? '/' : undefined;
  };

  return (
    <FormScreen
      form={editor.form}
      title={group?.label ?? t(records ? 'form.editTitle' : 'form.newTitle')}
      subtitle={records?.entity.name}
      backTo={records && entityLink(editor.id)}
      onSubmit={(values) => save(values).then(({ id }) => (records ? undefined : entityLink(id)))}
      removal={
        records && !group
          ? { label: t('remove.action'), run: () => removeAndLeave(records) }
          : undefined
      }
    >
      {group ? (
        (group.alone ?? group.content)
      ) : (
        <>
          <BasicFields entityId={editor.id} isNew={!records} renaming={renaming} />
          <Column gap="xs">
            {FIELD_GROUPS.map(({ label, content }) => (
              <MoreFields key={label} label={label}>
                {content}
              </MoreFields>
            ))}
          </Column>
        </>
      )}
    </FormScreen>
  );
}

const isAtPlanLimit = () =>
  storedProfile()?.plan === 'free' &&
  storedPortfolio().entities.length >= LIMITS.entitiesOnFreePlan;

export function NewEntityScreen() {
  // Decided once, before anything is typed: saving the first entity reaches the limit too.
  const [needsPlan] = useState(isAtPlanLimit);
  return needsPlan ? <Redirect href="/plan?next=/entities/new" /> : <EntityForm />;
}

export const EditEntityScreen = () => (
  <WithEntity>{(records) => <EntityForm records={records} />}</WithEntity>
);
