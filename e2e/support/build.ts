export { buildWeb as default } from '../../tools/build/build.js';
