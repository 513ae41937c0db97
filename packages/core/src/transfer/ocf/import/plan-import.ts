import { ZodError } from 'zod';
import { laterOf, type IsoDate } from '../../../common';
import { einField } from '../../../entities/schemas';
import { capTable, className } from '../../../equity';
import {
  draftRow,
  emptyEntityRecords,
  ENTITY_RECORD_NAMES,
  findEntity,
  type EntityRecords,
  type Portfolio,
} from '../../../records';
import { UnreadableFileError } from '../../limits';
import { nameKey } from '../../names';
import { PlanBuilder, type ImportPlan, type Progress } from '../../plan';
import { typeFromName } from '../../tables/kinds/entities';
import { jurisdictionOf } from '../vocabulary';
import { securityNamer, shortName, type Context } from './context';
import { importFamily } from './families';
import type { History } from './history';
import { peopleOf } from './people';
import { raiseLimits } from './raise-limits';
import type { OcfPackage } from './read-package';
import { Report, type ReportLine } from './report';
import { safeOf } from './safes';
import { familyOf, linkSecurities, type Security } from './securities';
import { classesOf } from './structure';

const GRANTS_PER_BATCH = 200;

interface OcfImport {
  ocf: OcfPackage;
  portfolio: Portfolio;
  /** Null makes a new entity. Left out, an entity with the issuer's name is used if there is one. */
  entityId?: string | null;
  newId(): string;
  onProgress?: Progress;
}

export interface OcfPreview {
  /** The entity as it will be. */
  records: EntityRecords;
  isNewEntity: boolean;
  /** The day of the package's last word. */
  asOf: IsoDate;
  report: ReportLine[];
  /** Has no changes if the entity holds this cap table already. */
  plan: ImportPlan;
}

function newEntity({ manifest: { issuer } }: OcfPackage, id: string, report: Report) {
  const { legal_name: name, country_of_formation, country_subdivision_of_formation } = issuer;
  const taxId = issuer.tax_ids.find(({ country = 'US' }) => country === 'US')?.tax_id;
  const type = typeFromName(name);
  return emptyEntityRecords(
    draftRow('entities', {
      id,
      name: shortName(name, report),
      type: type === 'other' ? 'C-corp' : type,
      formationDate: issuer.formation_date,
      jurisdiction: jurisdictionOf(country_of_formation, country_subdivision_of_formation),
      ein: einField().safeParse(taxId).data,
    }),
  );
}

async function translate(
  { ocf, newId, onProgress }: OcfImport,
  target: EntityRecords,
  report: Report,
) {
  const nameOf = securityNamer(ocf);
  const securities = linkSecurities(ocf.transactions, report, nameOf);
  const setting = { ocf, securities, target, report, newId };
  const { rows: people, memberId } = peopleOf(setting);
  const { rows: structure, classId, poolId } = classesOf(setting);
  const records = { ...emptyEntityRecords(target.entity), ...people, ...structure };
  const context: Context = { ocf, report, newId, records, memberId, classId, poolId, nameOf };

  const roots = securities.filter(({ origin, type }) => !origin && type !== 'CONVERTIBLE');
  const histories: History[] = [];
  const grantIds = new Map<Security, string>();
  for (const root of roots) {
    if (histories.length % GRANTS_PER_BATCH === 0)
      await onProgress?.(histories.length, roots.length);
    const history = importFamily(familyOf(root), context);
    histories.push(history);
    if (history.grants[0]) grantIds.set(root, history.grants[0].id);
  }
  const convertibles = securities.filter(({ type }) => type === 'CONVERTIBLE');
  return raiseLimits(
    {
      ...records,
      grants: histories.flatMap(({ grants }) => grants),
      exercises: histories.flatMap(({ exercises }) => exercises),
      shareEvents: histories.flatMap(({ shareEvents }) => shareEvents),
      safes: convertibles.flatMap((security) => safeOf(security, grantIds, context)),
    },
    report,
  );
}

function holdingsText(records: EntityRecords, date: IsoDate) {
  const lines = capTable(records, date).holders.flatMap(({ name, holdings }) =>
    holdings.map(
      ({ lot }) => `${nameKey(name)} ${className(records, lot.shareClassId)} ${lot.shares}`,
    ),
  );
  return lines.sort().join('\n');
}

function refuseInvalid(error: unknown): never {
  if (!(error instanceof ZodError)) throw error;
  const [{ path, message }] = error.issues as [ZodError['issues'][number]];
  throw new UnreadableFileError(
    `The package holds a value that cannot be stored (${path.join('.')}: ${message}).`,
  );
}

async function plan(job: OcfImport): Promise<OcfPreview> {
  const { ocf, portfolio, entityId, newId } = job;
  const report = new Report(ocf.report);
  const issuer = nameKey(ocf.manifest.issuer.legal_name);
  const namesake = portfolio.entities.find(({ entity }) => nameKey(entity.name) === issuer);
  const existing = entityId === undefined ? namesake : findEntity(portfolio, entityId);
  const target = existing ?? newEntity(ocf, newId(), report);
  if (existing && existing !== namesake) {
    report.warn(
      `The package is for ${ocf.manifest.issuer.legal_name}, but goes into ${existing.entity.name}.`,
    );
  }

  const records = await translate(job, target, report);
  const asOf = ocf.transactions.reduce(
    (last, { date }) => laterOf(last, date),
    ocf.manifest.as_of ?? '1800-01-01',
  );
  const preview = { records, isNewEntity: !existing, asOf, report: report.lines };
  if (existing && existing.shareClasses.length > 0) {
    const isSame = holdingsText(existing, asOf) === holdingsText(records, asOf);
    const problem = `${existing.entity.name} has a different cap table already, and two histories cannot be merged. Import this one as a new entity.`;
    return {
      ...preview,
      plan: { changes: [], after: portfolio, problems: isSame ? [] : [problem] },
    };
  }

  const builder = new PlanBuilder(portfolio, newId);
  if (!existing) builder.add('entities', target.entity);
  const saved = new Set<object>(target.members);
  for (const type of ENTITY_RECORD_NAMES) {
    for (const row of records[type]) if (!saved.has(row)) builder.add(type, row as never);
  }
  return { ...preview, plan: builder.finish() };
}

/** Plans the write that would import a package. Nothing is saved. */
export const planOcfImport = (job: OcfImport) => plan(job).catch(refuseInvalid);
