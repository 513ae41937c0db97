import { resolve } from 'node:path';
import { TABLE_KINDS, UnreadableFileError } from '@entitybook/core/transfer';
import { previewFile } from './preview-file';

const [typedKind, file, ...answered] = process.argv.slice(2);
const kind = TABLE_KINDS.find((known) => known === typedKind);
if (!kind || !file) {
  console.error(
    `Usage: npm run -s preview-import -- ${TABLE_KINDS.join('|')} FILE [QUESTION=ANSWER...]`,
  );
  process.exit(2);
}

try {
  const answers = Object.fromEntries(answered.map((pair) => pair.split('=')));
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const { rows, columns, skipped, notices, questions, plan } = await previewFile(kind, path, {
    answers,
  });

  // The rows go to standard output, one JSON object a line; remarks go to standard error.
  for (const { line, values, notes } of rows) {
    const filled = Object.entries(values).filter(([, value]) => value != null);
    console.log(JSON.stringify(Object.fromEntries(filled.sort(([a], [b]) => (a < b ? -1 : 1)))));
    for (const note of notes) console.error(`Line ${line}: ${note}`);
  }
  for (const { line, reason, text } of skipped)
    console.error(`Skipped line ${line} (${reason}): ${text}`);
  for (const { key, heading, index } of columns) {
    if (!key) console.error(`Unused column: ${heading || index + 1}`);
  }
  for (const { id, text, options, answer } of questions) {
    const replies = options.map(({ value, label }) => `${id}=${value} for ${label}`).join(', or ');
    console.error(`${text} ${answer ? `Read as ${answer}.` : `Add ${replies}.`}`);
  }
  for (const remark of [...notices, ...plan.problems]) console.error(remark);
  for (const { line, errors } of rows) {
    for (const error of errors) console.error(`Error on line ${line}: ${error}`);
  }
  process.exitCode = plan.problems.length > 0 ? 1 : 0;
} catch (error) {
  const isFileError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof UnreadableFileError || isFileError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
