export { BlobSizeError, type BlobInfo, type BlobStore } from './blob-store';
export { diskBlobStore } from './disk';
export { memoryBlobStore } from './memory';
export { s3BlobStore, type S3Settings } from './s3';
