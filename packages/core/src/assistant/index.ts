export * from './caps';
export * from './quotes';
export * from './requests';
export * from './review-results';
export * from './schemas';
export * from './file-text';
