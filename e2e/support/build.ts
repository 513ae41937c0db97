export { build as default } from '../../tools/build/build.js';
