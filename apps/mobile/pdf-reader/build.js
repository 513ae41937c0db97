/* global __dirname */
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const OUTPUT = path.join(__dirname, '../src/infrastructure/pdf-text/reader-script.generated.js');

/** pdf.js, its worker and our reader as one script that needs no other file. */
function bundlePdfReader() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    legalComments: 'eof',
    logLevel: 'error',
    write: false,
  });
  return outputFiles[0].text;
}

/** Writes the script as a string that Metro can import. Every Metro start runs this. */
function buildPdfReader() {
  const source = `export const readerScript = ${JSON.stringify(bundlePdfReader())};\n`;
  if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8') === source) return;
  // Two builds may start at once, and neither must see half a file.
  const draft = OUTPUT.replace('.generated', `-${process.pid}.generated`);
  writeFileSync(draft, source);
  renameSync(draft, OUTPUT);
}

module.exports = { buildPdfReader, bundlePdfReader };
