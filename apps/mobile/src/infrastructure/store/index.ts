export { forgetAccount, onSignOut, signOut, startSession } from './account';
export { useStoreLifecycle } from './lifecycle';
export * from './selectors';
export { loadServerInfo, serverInfo } from './server-info';
export { refresh, saveChanges, saveImport } from './sync';
export { useToday } from './today';
