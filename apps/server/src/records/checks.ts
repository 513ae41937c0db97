import { formatNumber, groupBy, LIMITS } from '@entitybook/core/common';
import type { RecordName } from '@entitybook/core/records';
import { Problem, refuseViolations } from '../infrastructure/http';
import { typeOf } from './layout';
import { checkDeletedAreUnused, checkTargetsExist } from './references';
import type { Finding } from './rules';
import { homeOfEntry, latestOf, type Entry } from './workspace';
import type { Write } from './write';

async function checkLimits({ workspace, owner, restoredHistory }: Write, changed: Entry[]) {
  const isOnFreePlan = owner.plan === 'free' && !restoredHistory;
  const homeOfList = (entry: Entry) => latestOf(entry).entityId ?? null;
  for (const entries of groupBy(changed, (e) => `${e.type} ${homeOfList(e)}`).values()) {
    const added = entries.filter((entry) => !entry.before);
    const last = added.at(-1);
    if (!last) continue;
    const { type, change } = last;
    const deleted = entries.filter((entry) => !entry.after);
    const total =
      (await workspace.storage.count(type, homeOfList(last))) + added.length - deleted.length;
    if (type === 'entities' && isOnFreePlan && total > LIMITS.entitiesOnFreePlan) {
      const detail = 'The free plan holds one entity. Change your plan to add more.';
      throw new Problem(402, 'plan_limit', detail, { change });
    }
    const limit = type === 'entities' ? LIMITS.entitiesPerOwner : LIMITS.rowsOfOneType;
    if (total > limit) {
      const detail = `The limit of ${formatNumber(limit)} ${typeOf(type).label} records is reached.`;
      throw new Problem(422, 'limit_reached', detail, { change });
    }
  }
}

const isWatched = (watches: readonly RecordName[], changed: Entry[]) =>
  changed.some((entry) => watches.includes(entry.type));

function refuseFindings(findings: Finding[], changed: Entry[]) {
  const culprit = findings[0]?.rowId;
  refuseViolations(findings, changed.find((entry) => entry.id === culprit)?.change);
}

async function checkFeatureRules(write: Write, changed: Entry[]) {
  const entityChecks = write.features.flatMap((feature) => feature.entityChecks ?? []);
  for (const [entityId, entries] of groupBy(changed, homeOfEntry)) {
    const due = entityChecks.filter(({ watches }) => isWatched(watches, entries));
    if (due.length === 0 || !entityId || !(await write.find('entities', entityId))) continue;
    const records = await write.entityRecords(entityId);
    for (const { check } of due) refuseFindings(await check(records, write), entries);
  }
  for (const { watches, check } of write.features.flatMap((f) => f.ownerChecks ?? [])) {
    if (isWatched(watches, changed)) refuseFindings(await check(write), changed);
  }
}

/** Judges the state after the whole write, so the order of a batch does not matter. */
export async function checkOutcome(write: Write, changed: Entry[]) {
  const saved = changed.filter((entry) => entry.after);
  const deleted = changed.filter((entry) => !entry.after);
  await checkLimits(write, changed);
  await checkDeletedAreUnused(write.workspace, deleted);
  await checkTargetsExist(write.workspace, saved);
  await checkFeatureRules(write, changed);
}
