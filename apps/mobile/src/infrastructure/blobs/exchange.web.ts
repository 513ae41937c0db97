import { create, type AxiosProgressEvent } from 'axios';
import type { Exchange } from './types';

const http = create({ responseType: 'arraybuffer', validateStatus: null });

export const exchange: Exchange = async ({ body, onProgress, ...request }) => {
  const report = ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress);
  const { status, data } = await http<ArrayBuffer>(
    body
      ? { ...request, method: 'PUT', data: body, onUploadProgress: report }
      : { ...request, onDownloadProgress: report },
  );
  return { status, bytes: new Uint8Array(data) };
};
