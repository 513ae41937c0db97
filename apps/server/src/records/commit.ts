import { groupBy } from '@entitybook/core/common';
import type { ChangeResult, HistoryEntry, SavedRow } from '@entitybook/core/records';
import { checkOutcome } from './checks';
import { appendHistory, describeEdit, newestOfEachEntity } from './history';
import type { AnyRow } from './layout';
import { releaseUsers } from './references';
import { rulesFor } from './rules';
import { homeOfEntry, type Entry } from './workspace';
import type { Write } from './write';

/** A write's rows are ordered by its revision, then by their place in it. */
const POSITIONS_PER_REVISION = 10_000_000;

const isChanged = (entry: Entry) => entry.before !== entry.after;

/** Runs cascades and features' follow-ups, and then those of the rows that they changed. */
async function followUp(write: Write) {
  const handled = new Map<Entry, AnyRow | null>();
  const lastSeen = (entry: Entry) => (handled.has(entry) ? handled.get(entry)! : entry.before);
  for (;;) {
    const fresh = [...write.workspace.touched].filter((entry) => lastSeen(entry) !== entry.after);
    if (fresh.length === 0) return;
    const deleted = new Set(fresh.filter((entry) => !entry.after));
    await releaseUsers(write, [...deleted]);
    for (const entry of fresh) {
      // Deleted just now by a cascade: the next round releases its own users first.
      if (!entry.after && !deleted.has(entry)) continue;
      const edit = { before: lastSeen(entry), after: entry.after };
      handled.set(entry, entry.after);
      for (const rules of rulesFor(write.features, entry.type)) await rules.followUp?.(edit, write);
    }
  }
}

/** Returns the entities, other than deleted ones, that these rows are or belong to. */
async function raiseEntityRevisions({ workspace }: Write, entries: Entry[]) {
  const ids = new Set(entries.flatMap((entry) => homeOfEntry(entry) ?? []));
  await workspace.load('entities', ids);
  const entities = [...ids].map((id) => workspace.loaded('entities', id)).filter((e) => e.after);
  for (const entity of entities) {
    const row = entity.after as AnyRow & { revision: number };
    entity.after = { ...row, revision: row.revision + 1 };
  }
  return entities;
}

async function store(write: Write, entries: Entry[], history: HistoryEntry[]) {
  const { storage } = write.workspace;
  const first = write.owner.revision * POSITIONS_PER_REVISION;
  const byType = [...groupBy(entries, (entry) => entry.type)];
  for (const [type, ofType] of byType) {
    const rows = ofType.flatMap(({ after }, i) =>
      after ? { row: after, position: first + i } : [],
    );
    const deleted = ofType.flatMap(({ id, after }) => (after ? [] : id));
    await storage.save(type, rows);
    await storage.remove(type, deleted);
  }
  await appendHistory(write, history, first);
}

/** Completes, checks and stores what the write has staged. */
export async function commit(write: Write): Promise<ChangeResult> {
  if (!write.restoredHistory) await followUp(write);
  const touched = [...write.workspace.touched].filter((entry) => entry.before ?? entry.after);
  const changed = touched.filter(isChanged);
  await checkOutcome(write, changed);

  const entities = await raiseEntityRevisions(write, touched);
  const liveEntityIds = new Set<string | null>(entities.map((entity) => entity.id));
  const isInLiveEntity = (entry: Entry) => liveEntityIds.has(homeOfEntry(entry));
  const goesWithItsEntity = (entry: Entry) =>
    entry.type !== 'entities' && homeOfEntry(entry) !== null && !isInLiveEntity(entry);

  const history =
    write.restoredHistory?.filter((entry) => liveEntityIds.has(entry.entityId)) ??
    changed.filter(isInLiveEntity).map((entry) => describeEdit(write, entry));
  const stored = new Set([...changed.filter((entry) => !goesWithItsEntity(entry)), ...entities]);
  await store(write, [...stored], history);

  const reported = touched.filter((entry) => !goesWithItsEntity(entry));
  return {
    saved: reported.flatMap(({ type, after }) => (after ? ({ type, row: after } as SavedRow) : [])),
    removed: reported
      .filter((entry) => !entry.after)
      .map((entry) => ({ type: entry.type, id: entry.id, entityId: homeOfEntry(entry) })),
    history: newestOfEachEntity(history),
    revision: write.owner.revision,
    entityRevisions: Object.fromEntries(entities.map((e) => [e.id, e.after!.revision as number])),
  };
}
