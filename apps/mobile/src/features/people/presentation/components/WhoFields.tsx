import { byName } from '@entitybook/core/entities';
import { Button, choicesOf, Segmented, SelectField, TextField } from '@/components';
import { t } from '../../strings';
import type { useMemberForm, Who } from '../hooks/useMemberForm';

/** Who the member is: someone with a name, me, or one of my other entities. */
export function WhoFields({
  editor,
  who,
  changeWho,
  linkTo,
  pickFromElsewhere,
  otherEntities,
}: ReturnType<typeof useMemberForm>) {
  const offered: Who[] = otherEntities.length > 0 ? ['other', 'me', 'entity'] : ['other', 'me'];
  const entityChoices = [...otherEntities]
    .sort(byName)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Segmented
        label={t('who.label')}
        choices={choicesOf(offered, (each) => t(`who.${each}`))}
        value={who}
        onChange={changeWho}
      />
      {who === 'entity' ? (
        <SelectField
          name="linkedEntityId"
          label={t('field.linkedEntityId')}
          choices={entityChoices}
          onPick={linkTo}
        />
      ) : (
        <TextField name="name" kind="name" label={t('field.name')} autoFocus={!editor.row} />
      )}
      {who === 'other' && pickFromElsewhere && (
        <Button
          variant="secondary"
          compact
          icon="people"
          label={t('form.fromElsewhere')}
          onPress={pickFromElsewhere}
        />
      )}
    </>
  );
}
