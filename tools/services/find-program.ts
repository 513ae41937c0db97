import path from 'node:path';
import which from 'which';

/** Looks on PATH, then in `folders`. */
export function findProgram(name, folders, product) {
  const found = which.sync(name, {
    nothrow: true,
    path: [process.env.PATH, ...folders].join(path.delimiter),
  });
  if (!found) throw new Error(`${name} is not on PATH. Install ${product} to run this.`);
  return found;
}
