const ownName = (name: string) => `secret.${name}`;

/** A browser has no keychain: these are as safe as its profile, so the vault key is never one. */
export const secrets = {
  get: async (name: string) => localStorage.getItem(ownName(name)),
  set: async (name: string, value: string) => localStorage.setItem(ownName(name), value),
  remove: async (name: string) => localStorage.removeItem(ownName(name)),
};
