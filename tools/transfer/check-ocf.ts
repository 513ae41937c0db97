import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { capTable } from '@entitybook/core/equity';
import { ocfDefaults, ocfDetailsSchema } from '@entitybook/core/transfer';
import { exportOcf } from '@entitybook/core/transfer/ocf';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { accepted, ANY_HISTORY } from '../../packages/core/src/testing/histories';
import { enterPortfolio } from '../demo/portfolio';
import { newAccount, signInToApi } from '../harness/api';
import { PINNED_TODAY, startServer } from '../harness/server';
import { previewPackage } from './preview-package';

const RANDOM_CAP_TABLES = 100;

/** A validator for each `file_type`. */
function loadSchemas(folder) {
  const schemas = readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith('.json'))
    .map((path) => JSON.parse(readFileSync(join(folder, path), 'utf8')));
  const ajv = addFormats(new Ajv({ strict: false, schemas }));
  const files = schemas.filter((schema) => schema.properties?.file_type?.const);
  return new Map(
    files.map(({ properties, $id }) => [properties.file_type.const, ajv.getSchema($id)]),
  );
}

function checkExport(records, validators) {
  const given = { formationDate: '2020-01-01', jurisdiction: 'DE', missingPrice: 0 };
  const details = ocfDetailsSchema(records).parse({ ...ocfDefaults(records), ...given });
  const files = unzipSync(exportOcf(records, details, PINNED_TODAY, new Date().toISOString()));
  for (const [path, bytes] of Object.entries(files)) {
    const content = JSON.parse(strFromU8(bytes));
    const validate = validators.get(content.file_type);
    assert(
      validate(content),
      `${path} is not valid: ${JSON.stringify(validate.errors?.slice(0, 5))}`,
    );
    for (const { filepath, md5 } of Object.values(content)
      .flat()
      .filter((entry) => entry.filepath)) {
      assert.equal(md5, createHash('md5').update(files[filepath]).digest('hex'), filepath);
    }
  }
}

const [folder] = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path));
if (!folder) {
  console.error('Usage: npm run -s check-ocf -- FOLDER (which holds schema/ and packages/)');
  process.exit(2);
}

const validators = loadSchemas(join(folder, 'schema'));
const server = await startServer();
try {
  const api = await signInToApi(server.url, newAccount());
  await enterPortfolio(api, { upTo: 20 });
  for (const name of readdirSync(join(folder, 'packages'))) {
    const { plan, records, asOf, report } = await previewPackage(join(folder, 'packages', name));
    assert.deepEqual(plan.problems, [], name);
    await api.post('/imports', { changes: plan.changes });
    const { totals } = capTable(await api.records(records.entity.id), asOf);
    assert.deepEqual(totals, capTable(records, asOf).totals, name);
    console.log(`Imported ${name}: ${totals.outstanding} outstanding, ${report.length} remarks`);
  }

  const entities = await api.list('entities');
  for (const { id } of entities) checkExport(await api.records(id), validators);
  for (const attempts of fc.sample(ANY_HISTORY, { seed: 2027, numRuns: RANDOM_CAP_TABLES })) {
    checkExport(accepted(attempts), validators);
  }
  console.log(
    `Valid exports: ${entities.length} entities and ${RANDOM_CAP_TABLES} random cap tables`,
  );
} finally {
  await server.stop();
}
