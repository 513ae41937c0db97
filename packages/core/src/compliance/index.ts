export * from './schemas';
export * from './filings';
