import { formatNumber, groupBy } from '@entitybook/core/common';
import { homeOf } from '@entitybook/core/records';
import { notFound, Problem, refuseViolations } from '../infrastructure/http';
import { linksTo, recordTables, targetsOf, typeOf, type AnyRow, type Link } from './layout';
import { homeOfEntry, latestOf, type Entry, type Workspace } from './workspace';
import type { Write } from './write';

const USERS_NAMED = 5;

export const missingTarget = ({ to, field }: Link, change?: number) =>
  notFound(typeOf(to).label, { errors: { [field]: 'This no longer exists' }, change });

function* linksInto(deleted: Entry[]) {
  for (const [type, entries] of groupBy(deleted, (entry) => entry.type)) {
    const ids = new Set(entries.map((entry) => entry.id));
    for (const link of linksTo(type)) yield { link, ids };
  }
}

function withoutTargets(row: AnyRow, { field }: Link, ids: ReadonlySet<string>) {
  const value = row[field];
  return { ...row, [field]: Array.isArray(value) ? value.filter((id) => !ids.has(id)) : null };
}

/** Deletes or clears what points at the deleted rows, one step deep. */
export async function releaseUsers(write: Write, deleted: Entry[]) {
  for (const { link, ids } of linksInto(deleted)) {
    if (link.onDelete === 'restrict') continue;
    for (const user of await write.workspace.usersOf(link, ids)) {
      if (link.onDelete === 'cascade') write.workspace.set(user, null);
      else write.replace(user, withoutTargets(user.after!, link, ids));
    }
  }
}

function stillInUse(target: Entry, users: Entry[]) {
  const { label, title } = typeOf(users[0]!.type);
  const names = users.slice(0, USERS_NAMED).map((user) => `the ${label} “${title(user.after!)}”`);
  if (users.length > names.length) names.push(`${formatNumber(users.length - names.length)} more`);
  const name = typeOf(target.type).title(latestOf(target));
  const detail = `${name} cannot be deleted while used by ${new Intl.ListFormat('en').format(names)}.`;
  return new Problem(409, 'in_use', detail, { change: target.change });
}

export async function checkDeletedAreUnused(workspace: Workspace, deleted: Entry[]) {
  for (const { link, ids } of linksInto(deleted)) {
    if (link.onDelete !== 'restrict') continue;
    const users = await workspace.usersOf(link, ids);
    if (users.length === 0) continue;
    const id = targetsOf(users[0]!.after!, link).find((target) => ids.has(target))!;
    const usersOfOne = users.filter((user) => targetsOf(user.after!, link).includes(id));
    throw stillInUse(workspace.loaded(link.to, id), usersOfOne);
  }
}

function checkTarget(entry: Entry, link: Link, target: AnyRow | null) {
  if (!target) throw missingTarget(link, entry.change);
  const home = homeOfEntry(entry);
  const targetHome = homeOf(link.to, target);
  if (link.to === 'entities' || home === null || targetHome === null || home === targetHome) return;
  const message = `That ${typeOf(link.to).label} belongs to another entity.`;
  refuseViolations([{ code: 'other_entity', field: link.field, message }], entry.change);
}

export async function checkTargetsExist(workspace: Workspace, saved: Entry[]) {
  for (const [type, entries] of groupBy(saved, (entry) => entry.type)) {
    for (const link of recordTables[type].links) {
      const targets = entries.map((entry) => targetsOf(entry.after!, link));
      await workspace.load(link.to, targets.flat());
      entries.forEach((entry, index) => {
        for (const id of targets[index]!) {
          checkTarget(entry, link, workspace.loaded(link.to, id).after);
        }
      });
    }
  }
}
