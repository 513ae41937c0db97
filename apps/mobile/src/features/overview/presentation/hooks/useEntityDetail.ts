import type { EntityRecords } from '@entitybook/core/records';
import { router, useLocalSearchParams } from 'expo-router';
import { open, showOptions, useTask, type SheetOption } from '@/components';
import { entityLink, entityText, useEntityRemoval, useLeaveWhenDeleted } from '@/features/entities';
import { useEntityRecords, useProfile } from '@/infrastructure/store';
import { t } from '../../strings';
import { SECTIONS } from '../sections';

function linkOption(
  key: 'edit' | 'ask' | 'history' | 'import' | 'export',
  link: string,
  look: Partial<SheetOption>,
): SheetOption {
  return {
    label: t(`menu.${key}`),
    help: t(`menu.${key}Help`),
    onPress: () => open(link),
    ...look,
  };
}

/** The chosen sub-tab, the overflow menu and the add sheet of one entity. */
export function useEntityDetail(records: EntityRecords) {
  const { id, name } = records.entity;
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find(({ key }) => key === tab) ?? SECTIONS[0];
  const offersAi = !useProfile()?.aiConsentRevoked;
  const remove = useEntityRemoval();
  const removal = useTask();
  useLeaveWhenDeleted(name, useEntityRecords(id) !== undefined);

  const ask = linkOption('ask', `/conversations/new?entityId=${id}`, {
    icon: 'sparkles',
    tone: 'violet',
    online: true,
  });
  const showMenu = () =>
    showOptions(name, [
      linkOption('edit', entityLink(id, 'edit'), { icon: 'create', online: true }),
      ...(offersAi ? [ask] : []),
      linkOption('history', entityLink(id, 'history'), { icon: 'time', tone: 'accent' }),
      linkOption('import', `/import?entityId=${id}`, {
        icon: 'download',
        tone: 'warning',
        online: true,
      }),
      linkOption('export', `/export?entityId=${id}`, { icon: 'share', tone: 'success' }),
      {
        label: entityText('remove.action'),
        help: t('menu.removeHelp'),
        icon: 'trash',
        tone: 'danger',
        online: true,
        onPress: () => void removal.run(() => remove(records)),
      },
    ]);

  // The open tab's records come first; Overview's are the rarest, so they come last.
  const [overview, ...others] = SECTIONS;
  const inAddOrder = [
    ...others.filter((each) => each === section),
    ...others.filter((each) => each !== section),
    overview,
  ];
  const showAddSheet = () =>
    showOptions(
      t('add.title', { name }),
      inAddOrder.flatMap(({ addOptions }) => addOptions(records)),
    );

  return {
    section,
    showSection: (key: string) => router.setParams({ tab: key }),
    showMenu,
    showAddSheet,
    error: removal.error,
  };
}
