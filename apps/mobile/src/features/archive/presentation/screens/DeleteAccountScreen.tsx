import { ENTITY_RECORD_NAMES } from '@entitybook/core/records';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  FormPage,
  Button,
  Card,
  confirm,
  Form,
  Notice,
  open,
  Screen,
  Section,
  TextField,
  toast,
  useZodForm,
} from '@/components';
import { usePortfolio, useProfile } from '@/infrastructure/store';
import { deleteAccount } from '../../data/delete-account';
import { t } from '../../strings';
import { RecordCounts } from '../components/RecordCounts';

function confirmationSchema(email: string) {
  const message = t('remove.wrongEmail', { email });
  return z.object({
    email: z.string(message).refine((typed) => typed.trim().toLowerCase() === email, message),
  });
}

async function confirmAndDelete(email: string) {
  const question = {
    title: t('remove.confirmTitle'),
    message: t('remove.confirmHelp', { email }),
    confirmLabel: t('remove.confirm'),
  };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await deleteAccount();
  toast(t('remove.done'));
}

export function DeleteAccountScreen() {
  const email = useProfile()?.email ?? '';
  const { entities, owner } = usePortfolio();
  const form = useZodForm(confirmationSchema(email), { email: '' });
  const entityRows = sumBy(
    entities,
    (records) => 1 + sumBy(ENTITY_RECORD_NAMES, (type) => records[type].length),
  );
  return (
    <Screen title={t('remove.title')} backTo="/settings">
      <FormPage>
        <Notice tone="warning" title={t('remove.warningTitle')} message={t('remove.warning')} />
        <Section quiet title={t('remove.goes')}>
          <RecordCounts
            entities={entities.length}
            documents={sumBy(entities, ({ documents }) => documents.length)}
            rows={entityRows + sumBy(Object.values(owner), (rows) => rows.length)}
          />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('remove.export')}
            onPress={() => open('/archive')}
          />
        </Section>
        <Card>
          <Form
            destructive
            online
            form={form}
            submitLabel={t('remove.submit')}
            onSubmit={() => confirmAndDelete(email)}
          >
            <TextField
              submits
              name="email"
              kind="email"
              autoComplete="off"
              label={t('remove.email')}
              help={t('remove.emailHelp', { email })}
            />
          </Form>
        </Card>
      </FormPage>
    </Screen>
  );
}
