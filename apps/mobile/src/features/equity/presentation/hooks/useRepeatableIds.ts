import { useState } from 'react';
import { newId } from '@/infrastructure/crypto';

function repeatableIds() {
  const ids: string[] = [];
  return () => {
    let next = 0;
    return () => (ids[next++] ??= newId());
  };
}

/** Each call starts the same run of ids again, so a save that is retried makes no duplicates. */
export const useRepeatableIds = () => useState(repeatableIds)[0];
