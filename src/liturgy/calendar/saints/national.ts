import { addDays, type CivilDate } from '../../dates';
import type { DatedRow } from '../celebration';
import { easterOf } from '../movable';

const thursdayAfterSacredHeart = (year: number): CivilDate => addDays(easterOf(year), 74);

// prettier-ignore
export const UNITED_STATES = [
  ['09-09', 'peter-claver', 'proper-feast-3', 'saint', 'white', 'S. Petri Claver', 'St Peter Claver', 'San Pedro Claver', 'São Pedro Claver'],
  ['09-26', 'isaac-jogues-and-companions', 'proper-feast-3', 'saint', 'red', 'Ss. Isaaci Jogues, Ioannis de Brebeuf et Sociorum', 'Sts Isaac Jogues, John de Brébeuf and Companions', 'Santos Isaac Jogues, Juan de Brébeuf y compañeros', 'Santos Isaac Jogues, João de Brébeuf e companheiros'],
  ['10-25', 'isidore-the-farmer', 'proper-feast-3', 'saint', 'white', 'S. Isidori Agricolæ', 'St Isidore the Farmer', 'San Isidro Labrador', 'Santo Isidoro Lavrador'],
  ['11-13', 'frances-cabrini', 'proper-feast-3', 'saint', 'white', 'S. Franciscæ Xaveriæ Cabrini', 'St Frances Xavier Cabrini', 'Santa Francisca Javiera Cabrini', 'Santa Francisca Xavier Cabrini'],
  ['12-12', 'our-lady-of-guadalupe', 'proper-feast-3', 'mary', 'white', 'B. Mariæ Virginis de Guadalupe', 'Our Lady of Guadalupe', 'Nuestra Señora de Guadalupe', 'Nossa Senhora de Guadalupe'],
] as const satisfies readonly DatedRow[];

// prettier-ignore
export const LATIN_AMERICA = [
  ['08-30', 'rose-of-lima-patroness', 'proper-feast-1', 'saint', 'white', 'S. Rosæ Limanæ, Americæ Latinæ Patronæ', 'St Rose of Lima, Patroness of Latin America', 'Santa Rosa de Lima, patrona de América Latina', 'Santa Rosa de Lima, padroeira da América Latina'],
  ['12-12', 'our-lady-of-guadalupe', 'proper-feast-1', 'mary', 'white', 'B. Mariæ Virginis de Guadalupe', 'Our Lady of Guadalupe', 'Nuestra Señora de Guadalupe', 'Nossa Senhora de Guadalupe'],
] as const satisfies readonly DatedRow[];

// prettier-ignore
export const BRAZIL = [
  [thursdayAfterSacredHeart, 'eucharistic-heart', 'proper-feast-3', 'lord', 'white', 'Eucharistici Cordis Iesu', 'The Eucharistic Heart of Jesus', 'El Corazón Eucarístico de Jesús', 'Coração Eucarístico de Jesus'],
  ['02-04', 'john-de-britto', 'proper-feast-3', 'saint', 'red', 'S. Ioannis de Britto', 'St John de Britto', 'San Juan de Brito', 'São João de Brito'],
  ['05-03', 'finding-of-the-cross', 'lord-2', 'lord', 'red', 'Inventio Sanctæ Crucis', 'The Finding of the Holy Cross', 'La Invención de la Santa Cruz', 'Invenção da Santa Cruz'],
  ['07-16', 'our-lady-of-mount-carmel', 'proper-feast-3', 'mary', 'white', 'B. Mariæ Virginis de Monte Carmelo', 'Our Lady of Mount Carmel', 'Nuestra Señora del Carmen', 'Nossa Senhora do Carmo'],
  ['10-12', 'our-lady-aparecida', 'proper-feast-1', 'mary', 'white', 'B. Mariæ Virginis Immaculatæ de Aparecida', 'Our Lady Aparecida', 'Nuestra Señora Aparecida', 'Nossa Senhora Aparecida'],
  ['11-05', 'holy-relics', 'proper-feast-3', 'saint', 'red', 'Sacrarum Reliquiarum', 'The Holy Relics', 'Las Sagradas Reliquias', 'Santas Relíquias'],
] as const satisfies readonly DatedRow[];

// prettier-ignore
export const BRAZIL_UNCONFIRMED = [
  ['07-09', 'queen-of-peace', 'proper-feast-3', 'mary', 'white', 'B. Mariæ Virginis Reginæ Pacis', 'Our Lady, Queen of Peace', 'Nuestra Señora, Reina de la Paz', 'Nossa Senhora Rainha da Paz'],
  ['07-15', 'ignatius-de-azevedo-and-companions', 'proper-feast-3', 'saint', 'red', 'Bb. Ignatii de Azevedo et Sociorum', 'Blessed Ignatius de Azevedo and Companions', 'Beato Ignacio de Azevedo y compañeros', 'Beato Inácio de Azevedo e companheiros'],
  ['10-01', 'mediatrix-of-all-graces', 'proper-feast-3', 'mary', 'white', 'B. Mariæ Virginis omnium gratiarum Mediatricis', 'Our Lady, Mediatrix of All Graces', 'María, Medianera de todas las gracias', 'Nossa Senhora Medianeira de Todas as Graças'],
  ['11-17', 'roch-gonzalez-and-companions', 'proper-feast-3', 'saint', 'red', 'Bb. Rochi Gonzalez et Sociorum', 'Blessed Roch González and Companions', 'Beato Roque González y compañeros', 'Beato Roque González e companheiros'],
] as const satisfies readonly DatedRow[];

// prettier-ignore
export const MEXICO = [
  ['02-05', 'philip-of-jesus', 'proper-feast-3', 'saint', 'red', 'S. Philippi a Iesu', 'St Philip of Jesus', 'San Felipe de Jesús', 'São Filipe de Jesus'],
] as const satisfies readonly DatedRow[];
