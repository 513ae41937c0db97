import { formatDate, localDateOf } from '@entitybook/core/common';
import {
  Card,
  choicesOf,
  confirm,
  open,
  Page,
  Row,
  RowGroup,
  Screen,
  Section,
  Segmented,
  Text,
} from '@/components';
import { AiConsentRow } from '@/features/assistant';
import { signOut, useProfile } from '@/infrastructure/store';
import { THEME_CHOICES, themePreference } from '@/infrastructure/theme';
import { t } from '../../strings';

async function confirmAndSignOut() {
  if (
    await confirm({
      title: t('signOutTitle'),
      message: t('signOutHelp'),
      confirmLabel: t('signOut'),
    })
  )
    await signOut();
}

function ThemeChoice() {
  const chosen = themePreference.useValue();
  return (
    <Segmented
      label={t('theme.label')}
      choices={choicesOf(THEME_CHOICES, (choice) => t(`theme.${choice}`))}
      value={chosen}
      onChange={themePreference.set}
    />
  );
}

export function SettingsScreen() {
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Screen title={t('settings')} large>
      <Page>
        <Section quiet title={t('account')}>
          <RowGroup>
            <Row
              icon="person-outline"
              title={profile.email}
              meta={t('since', { date: formatDate(localDateOf(new Date(profile.createdAt))) })}
            />
            <Row
              icon="key-outline"
              tone="accent"
              title={t('password.title')}
              meta={profile.hasPassword ? null : t('password.unset')}
              online
              onPress={() => open('/password')}
            />
            <Row
              icon="layers-outline"
              tone="violet"
              title={t('plan.title')}
              meta={t(`plan.${profile.plan}`)}
              onPress={() => open('/plan')}
            />
          </RowGroup>
        </Section>
        <Section quiet title={t('appearance')}>
          <ThemeChoice />
        </Section>
        <Section quiet title={t('privacy')}>
          <RowGroup>
            <Row
              icon="lock-closed-outline"
              tone="success"
              title={t('passphrase')}
              online
              onPress={() => open('/vault/passphrase')}
            />
          </RowGroup>
          <Card>
            <AiConsentRow />
          </Card>
        </Section>
        <Section quiet title={t('data')}>
          <RowGroup>
            <Row icon="reader-outline" title={t('templates')} onPress={() => open('/templates')} />
            <Row
              icon="grid-outline"
              tone="success"
              title={t('importRecords')}
              online
              onPress={() => open('/import')}
            />
            <Row
              icon="archive-outline"
              tone="warning"
              title={t('archive')}
              online
              onPress={() => open('/archive')}
            />
          </RowGroup>
          <RowGroup>
            <Row
              icon="log-out-outline"
              tone="neutral"
              title={t('signOut')}
              onPress={confirmAndSignOut}
            />
            <Row
              icon="trash-outline"
              tone="danger"
              title={t('deleteAccount')}
              online
              onPress={() => open('/delete-account')}
            />
          </RowGroup>
        </Section>
        <Text variant="meta" align="center">
          {t('about')}
        </Text>
      </Page>
    </Screen>
  );
}
