// Through files, because React Native's XMLHttpRequest turns bytes into base64 on the JS thread.
import { File } from 'expo-file-system';
import {
  createDownloadResumable,
  createUploadTask,
  FileSystemSessionType,
} from 'expo-file-system/legacy';
import { toUtf8 } from '../crypto';
import { newTemporaryFolder, remove } from '../files/temporary';
import type { BlobRequest, Exchange } from './types';

// A background session would wait for a connection without end, in place of failing.
const sessionType = FileSystemSessionType.FOREGROUND;

/** A cancelled task resolves with nothing. */
async function finish<Result>(
  task: { cancelAsync(): Promise<void> },
  started: Promise<Result | null | undefined>,
  signal: AbortSignal,
) {
  signal.addEventListener('abort', () => void task.cancelAsync());
  const result = await started;
  if (!result) throw new Error('The transfer was cancelled');
  return result;
}

async function upload(
  { url, headers, signal, onProgress }: BlobRequest,
  file: File,
  body: Uint8Array,
) {
  file.write(body);
  const task = createUploadTask(
    url,
    file.uri,
    { httpMethod: 'PUT', headers, sessionType },
    (sent) => onProgress(sent.totalBytesSent / body.length),
  );
  const answer = await finish(task, task.uploadAsync(), signal);
  return { status: answer.status, bytes: toUtf8(answer.body ?? '') };
}

async function download({ url, headers, signal, onProgress }: BlobRequest, file: File) {
  const task = createDownloadResumable(url, file.uri, { headers, sessionType }, (received) =>
    onProgress(received.totalBytesWritten / received.totalBytesExpectedToWrite),
  );
  const { status } = await finish(task, task.downloadAsync(), signal);
  return { status, bytes: await file.bytes() };
}

export const exchange: Exchange = async (request) => {
  const folder = newTemporaryFolder();
  const file = new File(folder, 'blob');
  try {
    return await (request.body ? upload(request, file, request.body) : download(request, file));
  } finally {
    remove(folder);
  }
};
