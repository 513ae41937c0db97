import { readdir } from 'node:fs/promises';

/** Enters the example portfolio through the API: all its parts, or those up to the one numbered `upTo`. */
export async function enterPortfolio(api, { upTo = Infinity } = {}) {
  const folder = new URL('parts/', import.meta.url);
  const files = (await readdir(folder)).sort().filter((file) => parseInt(file, 10) <= upTo);
  await api.upgrade();
  for (const file of files) {
    const { enter } = await import(new URL(file, folder).href);
    await enter(api);
  }
}
