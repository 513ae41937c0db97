import { open, Row, RowGroup, Section } from '@/components';
import { t } from '../../strings';

const SHORTCUTS = [
  { key: 'ownership', link: '/ownership', icon: 'git-network', tone: 'accent' },
  { key: 'elections', link: '/elections', icon: 'hourglass', tone: 'violet' },
  { key: 'taxes', link: '/my-taxes', icon: 'calculator', tone: 'success' },
  { key: 'import', link: '/import', icon: 'download', tone: 'warning' },
] as const;

export const Shortcuts = () => (
  <Section title={t('across.title')}>
    <RowGroup>
      {SHORTCUTS.map(({ key, link, ...look }) => (
        <Row
          key={key}
          {...look}
          title={t(`across.${key}.title`)}
          meta={t(`across.${key}.help`)}
          online={key === 'import'}
          onPress={() => open(link)}
        />
      ))}
    </RowGroup>
  </Section>
);
