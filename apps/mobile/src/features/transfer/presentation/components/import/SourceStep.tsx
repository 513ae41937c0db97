import { useState } from 'react';
import {
  Button,
  ChipRow,
  choicesOf,
  Input,
  Loading,
  Notice,
  open,
  Page,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { saveTemplate } from '../../../data/files';
import { IMPORT_KINDS } from '../../../domain/import-kind';
import { t } from '../../../strings';
import type { ImportSource } from '../../hooks/useImportSource';
import { EntityChoice } from '../EntityChoice';
import { FileCard } from '../FileCard';

const PASTE_BOX = { height: 180 };

function Destination({ kind, entityId, setEntityId }: ImportSource) {
  const hasEntities = usePortfolio().entities.length > 0;
  if (kind === 'entities' || (kind === 'ocf' && !hasEntities)) return null;
  if (!hasEntities) {
    return (
      <Notice message={t('noEntities')}>
        <Button
          compact
          variant="secondary"
          label={t('addEntity')}
          online
          onPress={() => open('/entities/new')}
        />
      </Notice>
    );
  }
  const others = [
    { value: undefined, label: t('namesake') },
    { value: null, label: t('newEntity') },
  ];
  return (
    <EntityChoice
      label={t('into')}
      value={entityId}
      others={kind === 'ocf' ? others : []}
      onChange={setEntityId}
    />
  );
}

export function SourceStep(step: ImportSource) {
  const { kind, setKind, entity, pasted, setPasted, isReading, error } = step;
  const [isPasting, setIsPasting] = useState(false);
  const isTable = kind !== 'ocf';
  const lacksEntity = isTable && kind !== 'entities' && !entity;
  const readPasted = () => {
    setIsPasting(false);
    void step.readPasted();
  };
  if (isReading) return <Loading label={t('reading')} />;
  return (
    <Page>
      <ChipRow
        label={t('what')}
        choices={choicesOf(IMPORT_KINDS, (each) => t(`kinds.${each}`))}
        value={kind}
        onChange={setKind}
      />
      <Text tone="muted">{t(`kindHelp.${kind}`)}</Text>
      <Destination {...step} />
      {error && <Notice tone="danger" message={error} />}
      <RowGroup>
        <Row
          icon="folder-open"
          tone="accent"
          title={t('chooseFile')}
          meta={t(isTable ? 'fileHelp' : 'zipHelp')}
          disabled={lacksEntity}
          onPress={step.pick}
        />
        {isTable && (
          <Row
            icon="clipboard"
            tone="violet"
            title={t('paste')}
            meta={t('pasteHelp')}
            disabled={lacksEntity}
            onPress={() => setIsPasting(true)}
          />
        )}
      </RowGroup>
      {isTable && (
        <FileCard
          icon="grid"
          tone="success"
          title={t('template')}
          help={t('templateHelp')}
          formats={['xlsx', 'csv']}
          onSave={(format) => saveTemplate(kind, format)}
        />
      )}
      <Text variant="meta" align="center">
        {t('privacy')}
      </Text>
      {isPasting && (
        <Sheet title={t('paste')} onClose={() => setIsPasting(false)}>
          <Input
            multiline
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            aria-label={t('pasted')}
            placeholder={t('pasteHelp')}
            value={pasted}
            onChangeText={setPasted}
            style={PASTE_BOX}
          />
          <Button label={t('readPasted')} disabled={!pasted.trim()} onPress={readPasted} />
        </Sheet>
      )}
    </Page>
  );
}
