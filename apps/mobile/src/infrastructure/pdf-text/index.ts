export { usePdfReader } from './use-pdf-reader';
