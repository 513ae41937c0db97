import { findEntity } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTask } from '@/components';
import { refresh, usePortfolio } from '@/infrastructure/store';
import { pastedSource, pickSource, type Source } from '../../data/sources';
import { IMPORT_KINDS, type ImportKind } from '../../domain/import-kind';

/** The first step: what to import, into which entity, and from which file. */
export function useImportSource() {
  const params = useLocalSearchParams<{ entityId?: string; kind?: string }>();
  const portfolio = usePortfolio();
  const [kind, setKind] = useState<ImportKind>(
    IMPORT_KINDS.find((known) => known === params.kind) ??
      (params.entityId ? 'grants' : 'entities'),
  );
  const [chosenId, setEntityId] = useState<string | null | undefined>(params.entityId);
  const [pasted, setPasted] = useState('');
  const [source, setSource] = useState<Source | null>(null);
  const [isReading, setIsReading] = useState(false);
  const { run, error } = useTask();

  const only =
    portfolio.entities.length === 1 && kind !== 'ocf' ? portfolio.entities[0] : undefined;
  const entity = (findEntity(portfolio, chosenId) ?? only)?.entity;
  const read = (reading: () => Promise<Source | null>) =>
    run(() => {
      // Rows that another device added must count as already there.
      void refresh();
      return reading()
        .then(setSource)
        .finally(() => setIsReading(false));
    });

  return {
    kind,
    setKind,
    entity,
    /** For a package, null asks for a new entity. */
    entityId: entity?.id ?? (chosenId === null ? null : undefined),
    setEntityId,
    pasted,
    setPasted,
    source,
    isReading,
    error,
    pick: () => read(() => pickSource(kind, () => setIsReading(true))),
    readPasted: () => kind !== 'ocf' && read(() => pastedSource(kind, pasted)),
    startOver: () => setSource(null),
  };
}

export type ImportSource = ReturnType<typeof useImportSource>;
