import { nextFiling } from '@entitybook/core/compliance';
import type { Feature } from '../feature';

export const compliance: Feature = {
  records: {
    filings: {
      unlogged: ['repeated', 'fromLeapDay'],
      async followUp({ after: filing }, write) {
        const next = filing && nextFiling(filing);
        if (!next) return;
        const entity = filing.entityId && (await write.find('entities', filing.entityId));
        await write.update('filings', filing.id, { repeated: true });
        if (!entity || entity.status !== 'dissolved') await write.create('filings', next);
      },
    },
  },
};
