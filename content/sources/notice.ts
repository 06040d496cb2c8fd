import uniq from 'lodash/uniq';

import type { Language, Translations } from '../../src/liturgy/languages';
import type pins from '../pins.json';
import type { Sources } from './locate';

const LATIN = { en: 'the Latin', es: 'el latín', pt: 'o latim' };
const OTHER_MASSES = {
  en: 'the Latin of some votive and ritual Masses',
  es: 'el latín de algunas Misas votivas y rituales',
  pt: 'o latim de algumas Missas votivas e rituais',
};
const BIBLES = { en: 'the Bibles', es: 'las Biblias', pt: 'as Bíblias' };
const ORDINARY_FORM = { en: 'the Ordinary Form', es: 'la Forma Ordinaria', pt: 'a Forma Ordinária' };
const PRAYERS = { en: 'other imported prayers', es: 'otras oraciones importadas', pt: 'outras orações importadas' };

const GIVES: Record<keyof typeof pins, Translations> = {
  'divinum-officium': LATIN,
  'biblia-traduzida': BIBLES,
  euangelia: BIBLES,
  'missale-romanum': ORDINARY_FORM,
  'missale-meum': OTHER_MASSES,
  tesouro: OTHER_MASSES,
  'ad-orientem': OTHER_MASSES,
  ember: PRAYERS,
  prosary: PRAYERS,
};

/** Says what a build from these sources lacks, and how to get it. A whole build has no notice. */
export function noticeOf(sources: Sources): Translations | undefined {
  const lacking = uniq(Object.entries(GIVES).flatMap(([name, gives]) => (sources[name] ? [] : gives)));
  if (lacking.length === 0) return undefined;
  const list = (language: Language): string =>
    new Intl.ListFormat(language).format(lacking.map((each) => each[language]));
  return {
    en: `Not fetched: ${list('en')}. Connect to the internet, or set HODIE_SOURCES, and start again.`,
    es: `Falta descargar ${list('es')}. Conéctate a internet, o define HODIE_SOURCES, y vuelve a iniciar.`,
    pt: `Falta baixar ${list('pt')}. Conecte-se à internet, ou defina HODIE_SOURCES, e inicie de novo.`,
  };
}
