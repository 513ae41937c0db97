import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

const APP = 'apps/mobile';
const SERVER = 'apps/server/src';
const COMBINING_FEATURES = ['home', 'overview', 'deadlines'];

/** Each layer may import the ones after it, never the ones before it. */
function layerZones(layers) {
  const message = `Imports run one way: ${layers.map((layer) => path.basename(layer)).join(' → ')}.`;
  return layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message,
  }));
}

function featureZones(folder, outsiders, closed = []) {
  const location = path.join(ROOT, folder);
  const names = (existsSync(location) ? readdirSync(location, { withFileTypes: true }) : [])
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

  return names.flatMap((name) => {
    const from = `${folder}/${name}`;
    const siblings = names.filter((other) => other !== name).map((other) => `${folder}/${other}`);
    const throughIndex = {
      target: [...siblings, ...outsiders],
      from,
      except: ['./index.ts'],
      message: `Use the ${name} feature through its index.ts.`,
    };
    const routesOnly = { target: siblings, from, message: `Only routes may import ${name}.` };
    return closed.includes(name) ? [throughIndex, routesOnly] : [throughIndex];
  });
}

/** The zones of `import/no-restricted-paths`. */
export const importZones = [
  ...layerZones([
    `${APP}/app`,
    `${APP}/src/features`,
    `${APP}/src/components`,
    `${APP}/src/infrastructure`,
    'packages/core',
  ]),
  ...layerZones([
    `${SERVER}/cli`,
    `${SERVER}/features`,
    `${SERVER}/infrastructure`,
    'packages/core',
  ]),
  ...featureZones(`${APP}/src/features`, [`${APP}/app`], COMBINING_FEATURES),
  ...featureZones(`${SERVER}/features`, [`${SERVER}/cli`, `${SERVER}/operations`]),
  { target: APP, from: SERVER, message: 'The app reaches the server only through its API.' },
  { target: SERVER, from: APP, message: 'What the server and the app share belongs in core.' },
].filter((zone) => zone.target.length > 0);
