import { fromRow } from '../celebration';
import type { Celebration, Colour } from '../types';

function beginningIn<Id extends string>(firstColour: Colour, day: Celebration<Id>): Celebration<Id> {
  return { ...day, firstColour };
}

/** The days of the seasons that have a name, where the rest have a number. */
// prettier-ignore
export const NAMED_DAYS = {
  christmasEve: fromRow(['christmas-eve', 'around-christmas', 'vigil', 'violet', 'Vigilia Nativitatis Domini', 'Christmas Eve', 'Vigilia de Navidad', 'Vigília do Natal']),
  christmas: fromRow(['christmas', 'greatest-feast', 'lord', 'white', 'Nativitas Domini', 'Christmas Day', 'La Natividad del Señor', 'Natal do Senhor']),
  sundayAfterChristmas: fromRow(['sunday-after-christmas', 'sunday-2', 'sunday', 'white', 'Dominica infra Octavam Nativitatis', 'Sunday in the Octave of Christmas', 'Domingo de la Octava de Navidad', 'Domingo na Oitava do Natal']),
  octaveDayOfChristmas: fromRow(['octave-day-of-christmas', 'around-christmas', 'octave', 'white', 'Octava Nativitatis Domini', 'The Octave Day of Christmas', 'Octava de Navidad', 'Oitava do Natal']),
  holyName: fromRow(['holy-name', 'lord-2', 'lord', 'white', 'Sanctissimi Nominis Iesu', 'The Holy Name of Jesus', 'El Santísimo Nombre de Jesús', 'Santíssimo Nome de Jesus']),
  epiphany: fromRow(['epiphany', 'great-of-the-lord', 'lord', 'white', 'Epiphania Domini', 'The Epiphany', 'La Epifanía del Señor', 'Epifania do Senhor']),
  holyFamily: fromRow(['holy-family', 'lord-2', 'lord', 'white', 'Sanctæ Familiæ', 'The Holy Family', 'La Sagrada Familia', 'Sagrada Família']),

  septuagesima: fromRow(['septuagesima', 'sunday-2', 'sunday', 'violet', 'Dominica in Septuagesima', 'Septuagesima Sunday', 'Domingo de Septuagésima', 'Domingo da Septuagésima']),
  sexagesima: fromRow(['sexagesima', 'sunday-2', 'sunday', 'violet', 'Dominica in Sexagesima', 'Sexagesima Sunday', 'Domingo de Sexagésima', 'Domingo da Sexagésima']),
  quinquagesima: fromRow(['quinquagesima', 'sunday-2', 'sunday', 'violet', 'Dominica in Quinquagesima', 'Quinquagesima Sunday', 'Domingo de Quincuagésima', 'Domingo da Quinquagésima']),
  ashWednesday: fromRow(['ash-wednesday', 'feria-1', 'feria', 'violet', 'Feria IV Cinerum', 'Ash Wednesday', 'Miércoles de Ceniza', 'Quarta-feira de Cinzas']),
  passionSunday: fromRow(['passion-sunday', 'sunday-1', 'sunday', 'violet', 'Dominica I Passionis', 'Passion Sunday', 'Domingo de Pasión', 'Domingo da Paixão']),
  palmSunday: beginningIn('red', fromRow(['palm-sunday', 'sunday-1', 'sunday', 'violet', 'Dominica in Palmis', 'Palm Sunday', 'Domingo de Ramos', 'Domingo de Ramos'])),
  holyThursday: fromRow(['holy-thursday', 'triduum', 'feria', 'white', 'Feria V in Cena Domini', 'Holy Thursday', 'Jueves Santo', 'Quinta-feira Santa']),
  goodFriday: fromRow(['good-friday', 'triduum', 'feria', 'black', 'Feria VI in Passione et Morte Domini', 'Good Friday', 'Viernes Santo', 'Sexta-feira Santa']),
  holySaturday: beginningIn('violet', fromRow(['holy-saturday', 'triduum', 'feria', 'white', 'Sabbato Sancto', 'Holy Saturday', 'Sábado Santo', 'Sábado Santo'])),

  easter: fromRow(['easter', 'greatest-feast', 'lord', 'white', 'Dominica Resurrectionis', 'Easter Sunday', 'Domingo de Resurrección', 'Domingo de Páscoa']),
  lowSunday: fromRow(['low-sunday', 'sunday-1', 'sunday', 'white', 'Dominica in Albis', 'Low Sunday', 'Domingo in Albis', 'Domingo in Albis']),
  vigilOfAscension: fromRow(['vigil-of-ascension', 'vigil-2', 'vigil', 'white', 'Vigilia Ascensionis', 'Vigil of the Ascension', 'Vigilia de la Ascensión', 'Vigília da Ascensão']),
  ascension: fromRow(['ascension', 'great-of-the-lord', 'lord', 'white', 'Ascensio Domini', 'The Ascension', 'La Ascensión del Señor', 'Ascensão do Senhor']),
  sundayAfterAscension: fromRow(['sunday-after-ascension', 'sunday-2', 'sunday', 'white', 'Dominica post Ascensionem', 'Sunday after the Ascension', 'Domingo después de la Ascensión', 'Domingo depois da Ascensão']),
  vigilOfPentecost: fromRow(['vigil-of-pentecost', 'vigil-of-pentecost', 'vigil', 'red', 'Vigilia Pentecostes', 'Vigil of Pentecost', 'Vigilia de Pentecostés', 'Vigília de Pentecostes']),
  pentecost: fromRow(['pentecost', 'greatest-feast', 'lord', 'red', 'Dominica Pentecostes', 'Pentecost Sunday', 'Domingo de Pentecostés', 'Domingo de Pentecostes']),

  trinity: fromRow(['trinity', 'great-of-the-lord', 'lord', 'white', 'Sanctissimæ Trinitatis', 'Trinity Sunday', 'La Santísima Trinidad', 'Santíssima Trindade']),
  corpusChristi: fromRow(['corpus-christi', 'great-of-the-lord', 'lord', 'white', 'Sanctissimi Corporis Christi', 'Corpus Christi', 'Corpus Christi', 'Corpus Christi']),
  sacredHeart: fromRow(['sacred-heart', 'great-of-the-lord', 'lord', 'white', 'Sacratissimi Cordis Iesu', 'The Sacred Heart', 'El Sagrado Corazón de Jesús', 'Sagrado Coração de Jesus']),
  lastSunday: fromRow(['last-sunday-after-pentecost', 'sunday-2', 'sunday', 'green', 'Dominica ultima post Pentecosten', 'Last Sunday after Pentecost', 'Último Domingo después de Pentecostés', 'Último Domingo depois de Pentecostes']),
};
