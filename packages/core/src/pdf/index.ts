export type * from './document';
export { renderPdf } from './render';
