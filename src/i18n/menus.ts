import type { Language } from '../liturgy/languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

export type Menus = typeof en;

/** The type makes a key that English has and another language lacks a compile error. */
export const MENUS: Record<Language, Menus> = { en, es, pt };
