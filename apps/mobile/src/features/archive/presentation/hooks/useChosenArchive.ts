import { useEffect, useState } from 'react';
import { messageOf } from '@/infrastructure/api';
import { chooseArchive, type ChosenArchive } from '../../data/restore';

export function useChosenArchive() {
  const [chosen, setChosen] = useState<ChosenArchive | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  useEffect(() => chosen?.close, [chosen]);

  function choose() {
    setRefusal(null);
    void chooseArchive().then(
      (picked) => picked && setChosen(picked),
      (failure: unknown) => setRefusal(messageOf(failure)),
    );
  }
  return { chosen, refusal, choose };
}
