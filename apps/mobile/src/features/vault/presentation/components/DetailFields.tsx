import { DOCUMENT_CATEGORIES } from '@entitybook/core/vault';
import { choicesOf, SelectField, TextField } from '@/components';
import { t } from '../../strings';

export const DetailFields = () => (
  <>
    <TextField
      name="fileName"
      label={t('form.name')}
      help={t('form.nameHelp')}
      autoCorrect={false}
    />
    <SelectField
      name="category"
      label={t('form.category')}
      choices={choicesOf(DOCUMENT_CATEGORIES, (category) => t(`categories.${category}`))}
    />
  </>
);
