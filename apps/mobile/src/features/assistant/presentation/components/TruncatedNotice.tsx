import { AI_LIMITS } from '@entitybook/core/assistant';
import { formatNumber } from '@entitybook/core/common';
import { Notice } from '@/components';
import { t } from '../../strings';

export const TruncatedNotice = () => (
  <Notice
    tone="warning"
    message={t('truncated', { limit: formatNumber(AI_LIMITS.textCharacters) })}
  />
);
