import { Button, Screen } from '@/components';
import { t } from '../../strings';
import { PackageStep } from '../components/import/PackageStep';
import { SourceStep } from '../components/import/SourceStep';
import { TableStep } from '../components/import/TableStep';
import { useImportSource } from '../hooks/useImportSource';

export function ImportScreen() {
  const step = useImportSource();
  const { source, entity, entityId } = step;
  if (!source) {
    return (
      <Screen title={t('import')}>
        <SourceStep {...step} />
      </Screen>
    );
  }
  const hasDestination = entity && source.kind !== 'entities';
  return (
    <Screen
      title={t(`kinds.${source.kind}`)}
      subtitle={hasDestination ? t('intoEntity', { entity: entity.name }) : source.name}
      actions={<Button compact variant="ghost" label={t('startOver')} onPress={step.startOver} />}
    >
      {source.kind === 'ocf' ? (
        <PackageStep source={source} entityId={entityId} onAsNew={() => step.setEntityId(null)} />
      ) : (
        <TableStep source={source} entityId={entity?.id} />
      )}
    </Screen>
  );
}
