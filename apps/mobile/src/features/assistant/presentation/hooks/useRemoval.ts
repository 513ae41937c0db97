import { confirm, goBack, useTask } from '@/components';
import { saveChanges } from '@/infrastructure/store';
import { t } from '../../strings';

const WORDS = { conversations: 'chat', reviews: 'review' } as const;

/** The header's delete button, for a conversation or a saved review. */
export function useRemoval(type: keyof typeof WORDS, id: string) {
  const { run, error } = useTask();
  const label = t(`${WORDS[type]}.remove`);

  const onPress = () =>
    run(async () => {
      const message = t(`${WORDS[type]}.removeHelp`);
      const question = { title: `${label}?`, message, confirmLabel: t('delete') };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await saveChanges([{ op: 'delete', type, id }]);
      goBack('/chat');
    });

  return { button: { label, onPress, icon: 'trash-outline', online: true } as const, error };
}
