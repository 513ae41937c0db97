export { createPreference, preferencesLoaded } from './preferences';
export { secrets } from './secrets';
export { shelf } from './shelf';
