import { ChoiceField, FormScreen, SelectField, TextField } from '@/components';
import { t } from '../../strings';
import { useGroundForm } from '../hooks/useGroundForm';
import { TruncatedNotice } from './TruncatedNotice';

/** Asks what a new conversation is about. */
export function GroundForm() {
  const { form, start, groundType, groundTypes, entities, documents, isTruncated } =
    useGroundForm();
  const choices = groundType === 'entity' ? entities : documents;
  const label = t(`ground.${groundType}`);
  const help = t(`ground.help.${groundType}`);

  return (
    <FormScreen
      title={t('list.new')}
      backTo="/chat"
      form={form}
      onSubmit={start}
      submitLabel={t('ground.start')}
    >
      <ChoiceField name="groundType" label={t('ground.label')} choices={groundTypes} />
      {groundType === 'text' ? (
        <>
          <TextField name="text" label={label} help={help} lines={9} style={{ height: 240 }} />
          {isTruncated && <TruncatedNotice />}
        </>
      ) : (
        <SelectField
          key={groundType}
          name={`${groundType}Id`}
          label={label}
          help={choices.length > 0 ? help : t(`ground.none.${groundType}`)}
          choices={choices}
        />
      )}
    </FormScreen>
  );
}
