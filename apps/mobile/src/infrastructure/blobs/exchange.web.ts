import { create, type AxiosProgressEvent } from 'axios';
import type { Exchange } from './types';

const http = create({ responseType: 'arraybuffer', validateStatus: null });

// A Blob is sent off the main thread, so the progress bar keeps moving.
export const exchange: Exchange = async ({ body, onProgress, ...request }) => {
  const report = ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress);
  const { status, data } = await http<ArrayBuffer>(
    body
      ? { ...request, method: 'PUT', data: new Blob([body as BlobPart]), onUploadProgress: report }
      : { ...request, onDownloadProgress: report },
  );
  return { status, bytes: new Uint8Array(data) };
};
