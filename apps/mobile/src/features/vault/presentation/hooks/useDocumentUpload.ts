import { LIMITS } from '@entitybook/core/common';
import { recordTypes } from '@entitybook/core/records';
import {
  detectFormat,
  MIME_TYPES,
  suggestCategory,
  type DocumentFormat,
} from '@entitybook/core/vault';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { open, toast, useZodForm } from '@/components';
import { messageOf } from '@/infrastructure/api';
import { newId } from '@/infrastructure/crypto';
import { pickFile, type NamedFile } from '@/infrastructure/files';
import { addDocument, type Progress } from '../../data/documents';
import { t } from '../../strings';
import { useUnmountSignal } from './useUnmountSignal';

const detailsSchema = recordTypes.documents.fieldsSchema.pick({ fileName: true, category: true });

/** The id stays with the file, so that a retry never makes a second document. */
type ChosenFile = NamedFile & { id: string; mime: DocumentFormat };

/** Set by the tap that leads to the screen. A browser opens no picker without one, as on a reload. */
let request: { onAdded?: (id: string) => void } | null = null;

/** Goes to the upload screen, which opens the system picker at once. */
export function startAddingDocument(entityId: string, onAdded?: (id: string) => void) {
  request = { onAdded };
  open(`/entities/${entityId}/documents/new`);
}

async function chooseFile(): Promise<ChosenFile | null> {
  const file = await pickFile({ types: Object.values(MIME_TYPES), maxBytes: LIMITS.fileBytes });
  return file && { ...file, id: newId(), mime: await detectFormat(file.name, file.bytes) };
}

function takeRequest() {
  const taken = request;
  request = null;
  return taken;
}

export function useDocumentUpload(entityId: string) {
  const form = useZodForm(detailsSchema, { fileName: '', category: 'other' });
  const signal = useUnmountSignal();
  const [onAdded] = useState(() => request?.onAdded);
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failed, setFailed] = useState(false);

  function accept(chosen: ChosenFile | null) {
    if (!chosen) return;
    setFile(chosen);
    setRefusal(null);
    setFailed(false);
    form.setValue('fileName', chosen.name, { shouldDirty: true });
    form.setValue('category', suggestCategory(chosen.name));
  }
  const choose = () =>
    void chooseFile().then(accept, (failure: unknown) => setRefusal(messageOf(failure)));

  useEffect(() => {
    if (takeRequest()) choose();
  });

  async function upload(details: z.output<typeof detailsSchema>) {
    const { id, mime, bytes } = file!;
    await addDocument({ id, entityId, mime, ...details }, bytes, {
      onProgress: setProgress,
      signal: signal(),
    }).catch((failure: unknown) => {
      setProgress(null);
      setFailed(true);
      throw failure;
    });
    onAdded?.(id);
    toast(t('form.added'));
  }

  return { form, file, refusal, progress, failed, choose, upload };
}
