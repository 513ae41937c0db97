export * from './ai-provider';
export * from './openai-compatible';
export * from './sample';
