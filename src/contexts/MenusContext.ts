import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { menusIn } from '../i18n';
import type { Language } from '../liturgy/languages';

/** The language stands apart from the other settings, so that a change of those draws no label anew. */
export const MenusContext = createContext<Language>('en');

/** In place of react-i18next's hook, which copies the whole i18next instance for each component that calls it. */
export function useTranslate(): TFunction {
  return menusIn(use(MenusContext)).t;
}
