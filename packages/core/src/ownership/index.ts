export * from './chart';
export * from './circles';
export * from './s-corporation';
export { directShares, myShareOf, type DirectShare } from './shares';
