import type { Language } from '../liturgy/languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

export type Menus = typeof en;

/**
 * The type makes a key that English has and another language lacks a compile error. Metro loads a module at its first
 * use, so the getters leave the other two languages unread.
 */
export const MENUS: Record<Language, Menus> = {
  get en() {
    return en;
  },
  get es() {
    return es;
  },
  get pt() {
    return pt;
  },
};
