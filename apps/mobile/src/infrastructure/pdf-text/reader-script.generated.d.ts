/** Written by pdf-reader/build.js whenever Metro starts. */
export const readerScript: string;
