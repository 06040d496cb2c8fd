import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { Place } from '../../services/storage/places';
import { showNotice } from '../ui/showNotice';

const PAUSE_MS = 400;

/** Saves the place when scrolling pauses, and at once when the text closes or the app leaves the screen. */
export function useRememberPlace(textId: string): (place: Place, readToEnd: boolean) => void {
  const { t } = useTranslation();
  const { places } = useServices();
  const [hasFailed, setFailed] = useState(false);
  const [save] = useState(() =>
    debounce(
      (id: string, place: Place, readToEnd: boolean) => places.save(id, place, readToEnd).catch(() => setFailed(true)),
      PAUSE_MS,
    ),
  );

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => save.flush());
    return () => {
      appState.remove();
      void save.flush();
    };
  }, [save]);

  // Said once, and not at every scroll through the Mass.
  useEffect(() => {
    if (hasFailed) showNotice(t('storage.placeNotSaved'));
  }, [hasFailed, t]);

  return (place, readToEnd) => void save(textId, place, readToEnd);
}
