import { clear, del, get, set } from 'idb-keyval';

export const shelf = {
  read: (name: string) => get<Uint8Array>(name),
  write: (name: string, bytes: Uint8Array) => set(name, bytes),
  remove: (name: string) => del(name),
  clear: () => clear(),
};
