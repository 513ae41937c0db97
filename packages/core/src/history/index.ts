export * from './describe';
export { fieldLabel } from './labels';
