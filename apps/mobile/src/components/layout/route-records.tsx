import {
  findEntity,
  findRow,
  type EntityRecords,
  type RecordName,
  type Row,
} from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import { usePortfolio } from '@/infrastructure/store';
import { MissingScreen } from './Screen';

/** Keeps a screen, and what was typed into it, when its record is deleted underneath it. */
function useLastSeen<Value>(key: string | undefined, value: Value | undefined) {
  const [seen, setSeen] = useState({ key, value });
  if (value !== undefined && (value !== seen.value || key !== seen.key)) setSeen({ key, value });
  return value ?? (key === seen.key ? seen.value : undefined);
}

/** Gives the records of the entity that the route's `entityId` names, or says that it is missing. */
export function WithEntity({ children }: { children: (records: EntityRecords) => ReactNode }) {
  const { entityId } = useLocalSearchParams<{ entityId?: string }>();
  const records = useLastSeen(entityId, findEntity(usePortfolio(), entityId));
  return records ? children(records) : <MissingScreen />;
}

interface WithRowProps<Name extends RecordName> {
  type: Name;
  children: (row: Row<Name> | undefined) => ReactNode;
}

/** Gives the row that the route's `id` names; undefined when the id is `new`. */
export function WithRow<Name extends RecordName>({ type, children }: WithRowProps<Name>) {
  const { entityId, id = 'new' } = useLocalSearchParams<{ entityId?: string; id?: string }>();
  const row = useLastSeen(id, findRow(usePortfolio(), type, id, entityId));
  return row || id === 'new' ? <Fragment key={id}>{children(row)}</Fragment> : <MissingScreen />;
}

export interface RecordScreenProps<Name extends RecordName> {
  records: EntityRecords;
  row: Row<Name> | undefined;
}

/** Turns a form into the screen for `/entities/:entityId/<records>/:id`. */
export function recordScreen<Name extends RecordName>(
  type: Name,
  Form: ComponentType<RecordScreenProps<Name>>,
) {
  return function RecordScreen() {
    return (
      <WithEntity>
        {(records) => (
          <WithRow type={type}>{(row) => <Form records={records} row={row} />}</WithRow>
        )}
      </WithEntity>
    );
  };
}
