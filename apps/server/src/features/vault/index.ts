import { refuseViolations } from '../../infrastructure/http';
import type { Feature } from '../feature';
import { documentRoutes } from './document-routes';
import { keyRoutes } from './key-routes';
import { deleteRetiredBlobs, retireBlob, sweepUploads } from './uploads';

export { requireCurrentKey } from './key-routes';
export { claimUpload, deleteRetiredBlobs, retireUploadsOf } from './uploads';

/** They describe the stored bytes; an edit to one would make the file unreadable. */
const FIXED_FIELDS = ['mime', 'sizeBytes', 'iv', 'wrappedFileKey'] as const;

export const vault: Feature = {
  records: {
    documents: {
      createdByOwnRoute: true,
      unlogged: ['iv', 'wrappedFileKey'],
      adjust(fields, { before }) {
        const edited = FIXED_FIELDS.filter((field) => before && before[field] !== fields[field]);
        const message = 'Only the name and category of a document can be changed.';
        refuseViolations(edited.map((field) => ({ code: 'fixed_field', field, message })));
        return fields;
      },
      async followUp({ before, after }, write) {
        if (after || !before) return;
        await retireBlob(write.db, write.owner.id, before.storagePath);
        write.afterCommit((stores) => deleteRetiredBlobs(stores, write.owner.id));
      },
    },
  },
  routes(api, services) {
    keyRoutes(api, services);
    documentRoutes(api, services);
  },
  housekeeping: sweepUploads,
};
