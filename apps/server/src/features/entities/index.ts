import { laterOf } from '@entitybook/core/common';
import type { Feature } from '../feature';

export const entities: Feature = {
  records: {
    entities: {
      /** Dating a dissolution is what keeps the dates that were open before it. */
      adjust(fields, { before, write }) {
        const isBeingDissolved =
          fields.status === 'dissolved' && before && before.status !== 'dissolved';
        if (!isBeingDissolved || fields.dissolutionDate) return fields;
        return {
          ...fields,
          dissolutionDate: laterOf(write.today, fields.formationDate ?? write.today),
        };
      },

      /** An entity that is a member of another goes by its current name there too. */
      async followUp({ before, after }, write) {
        if (!before || !after || before.name === after.name) return;
        for (const { id, linkedEntityId } of await write.list('members')) {
          if (linkedEntityId === after.id) await write.update('members', id, { name: after.name });
        }
      },
    },
  },
};
