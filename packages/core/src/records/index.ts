export * from './apply';
export * from './changes';
export * from './draft';
export * from './portfolio';
export * from './registry';
