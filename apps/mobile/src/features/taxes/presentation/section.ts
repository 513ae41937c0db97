import { open, type EntitySection } from '@/components';
import { newEstimateLink } from '../domain/links';
import { t } from '../strings';
import { TaxesTab } from './components/TaxesTab';

export const taxesSection: EntitySection = {
  key: 'taxes',
  label: t('tab'),
  Tab: TaxesTab,
  addOptions: ({ entity }) => [
    {
      icon: 'calculator-outline',
      label: t('add.estimate'),
      help: t('add.estimateHelp'),
      online: true,
      onPress: () => open(newEstimateLink(entity.id)),
    },
  ],
};
