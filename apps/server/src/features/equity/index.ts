import { checkEquity, equityRecordTypes } from '@entitybook/core/equity';
import type { RecordName } from '@entitybook/core/records';
import type { Feature } from '../feature';

export const equity: Feature = {
  entityChecks: [{ watches: Object.keys(equityRecordTypes) as RecordName[], check: checkEquity }],
};
