import type { Wording } from '../languages';

/** Why a Mass other than the day's may be said, from the likeliest reason to the least. */
// prettier-ignore
export const REASONS = {
  solemnity: { la: 'Solemnitas externa', en: 'External solemnity', es: 'Solemnidad externa', pt: 'Solenidade externa' },
  'first-friday': { la: 'Prima feria VI mensis', en: 'First Friday', es: 'Primer viernes', pt: 'Primeira sexta-feira' },
  'first-saturday': { la: 'Primum sabbatum mensis', en: 'First Saturday', es: 'Primer sábado', pt: 'Primeiro sábado' },
  'first-thursday': { la: 'Prima feria V mensis', en: 'First Thursday', es: 'Primer jueves', pt: 'Primeira quinta-feira' },
  litanies: { la: 'Dies Litaniarum', en: 'Rogation day', es: 'Día de Rogativas', pt: 'Dia de Rogações' },
  'local-feast': { la: 'Festum in aliquibus locis', en: 'Today’s feast in some places', es: 'Fiesta de hoy en algunos lugares', pt: 'Festa de hoje em alguns lugares' },
  feast: { la: 'Hodie occurrit', en: 'Also falls today', es: 'También cae hoy', pt: 'Também cai hoje' },
  'mission-sunday': { la: 'Dominica pro missionibus', en: 'Mission Sunday', es: 'Domingo de las Misiones', pt: 'Domingo das Missões' },
  'priests-saturday': { la: 'Sabbatum sacerdotale', en: 'First Saturday, for priests', es: 'Sábado sacerdotal', pt: 'Sábado do sacerdote' },
  monday: { la: 'Votiva feriæ II', en: 'Monday’s votive', es: 'Votiva del lunes', pt: 'Votiva de segunda-feira' },
  tuesday: { la: 'Votiva feriæ III', en: 'Tuesday’s votive', es: 'Votiva del martes', pt: 'Votiva de terça-feira' },
  wednesday: { la: 'Votiva feriæ IV', en: 'Wednesday’s votive', es: 'Votiva del miércoles', pt: 'Votiva de quarta-feira' },
  thursday: { la: 'Votiva feriæ V', en: 'Thursday’s votive', es: 'Votiva del jueves', pt: 'Votiva de quinta-feira' },
  friday: { la: 'Votiva feriæ VI', en: 'Friday’s votive', es: 'Votiva del viernes', pt: 'Votiva de sexta-feira' },
  'all-souls': { la: 'Infra octiduum defunctorum', en: 'Week of All Souls', es: 'Octavario de difuntos', pt: 'Semana de Finados' },
  'free-day': { la: 'Feria IV classis', en: 'Any free weekday', es: 'Cualquier feria libre', pt: 'Qualquer dia sem festa' },
  procession: { la: 'Cum processione', en: 'With a procession', es: 'Con procesión', pt: 'Com procissão' },
  leave: { la: 'Ex speciali concessione', en: 'By special leave', es: 'Con permiso especial', pt: 'Com licença especial' },
} satisfies Record<string, Wording>;

export type Reason = keyof typeof REASONS;
