import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { showNotice } from '../components/ui/showNotice';
import { useTranslate } from '../contexts/MenusContext';
import { useSittings } from '../contexts/SittingsContext';

const PAUSE_MS = 400;

/** Saves the sittings when scrolling pauses, or at once on `flush`. */
export function useSaveSittings(): { (): void; flush(): void } {
  const t = useTranslate();
  const sittings = useSittings();
  const [hasFailed, setFailed] = useState(false);
  const [save] = useState(() => debounce(() => void sittings.save().catch(() => setFailed(true)), PAUSE_MS));

  // Said once, and not at every scroll through the Mass.
  useEffect(() => {
    if (hasFailed) showNotice(t('storage.placeNotSaved'));
  }, [hasFailed, t]);

  return save;
}
