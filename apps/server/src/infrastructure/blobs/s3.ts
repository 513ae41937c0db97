import { Readable } from 'node:stream';
import { checkedKey, exactly, type BlobStore } from './blob-store';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For storage other than Amazon's. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export async function s3BlobStore(settings: S3Settings): Promise<BlobStore> {
  // Loaded here, so that a server with blobs on disk starts without it.
  const { NoSuchKey, paginateListObjectsV2, S3 } = await import('@aws-sdk/client-s3');
  const { bucket: Bucket, region, endpoint, accessKeyId, secretAccessKey } = settings;
  const client = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Many S3-compatible servers store the SDK's trailing checksums as part of the object.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
  });

  return {
    async put(key, body, size) {
      const Body = Readable.from(exactly(size, body), { objectMode: false });
      // The SDK does not watch its body, and would wait for bytes that never come.
      const failure = new AbortController();
      Body.on('error', (error) => failure.abort(error));
      await client
        .putObject(
          { Bucket, Key: checkedKey(key), Body, ContentLength: size },
          { abortSignal: failure.signal },
        )
        .catch((error: unknown) => {
          throw failure.signal.reason ?? error;
        });
    },
    async get(key) {
      try {
        const { Body, ContentLength = 0 } = await client.getObject({
          Bucket,
          Key: checkedKey(key),
        });
        return { body: Body as Readable, size: ContentLength };
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await client.deleteObject({ Bucket, Key: checkedKey(key) });
    },
    async *list(folder) {
      const Prefix = folder && `${checkedKey(folder)}/`;
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key, Size = 0, LastModified } of Contents) {
          if (Key && LastModified) yield { key: Key, size: Size, modifiedAt: LastModified };
        }
      }
    },
  };
}
