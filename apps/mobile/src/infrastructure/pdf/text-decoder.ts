import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's decoder knows only UTF-8; fontkit asks for ASCII as it loads, and UTF-16 for font names.
globalThis.TextDecoder = TextDecoder;
