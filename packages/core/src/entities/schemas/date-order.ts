import { formatDate, type IsoDate, type Violation } from '../../common';

/** Refuses an end before its start. Either may be unknown. */
export function checkDateOrder(
  start: IsoDate | null,
  end: IsoDate | null,
  endField: string,
  startName: string,
): Violation[] {
  if (start === null || end === null || start <= end) return [];
  const message = `Cannot be before ${startName}, ${formatDate(start)}`;
  return [{ code: 'dates_out_of_order', field: endField, message }];
}
