import { outlineOfAngelus } from './devotions/angelus';
import { outlineAroundMass } from './devotions/aroundMass';
import { outlineOfConfession } from './devotions/confession';
import { FATIMA_PRAYERS, LITANY, outlineOfAntiphon, outlineOfConsecration } from './devotions/marian';
import { outlineOfRosaryPage } from './devotions/rosary';
import { outlineOfStation } from './devotions/stations';
import { outlineOfMass } from './mass';
import { outlineOfLittleOffice } from './office/littleOffice';
import { outlineOfSundayHour } from './office/sundayOffice';
import { BENEDICTION, orderOfMass } from './ordinary-form/outlines';
import type { Step } from './text';
import { ordoOfText, type TextRef } from './textRef';

export function outlineOf(text: TextRef): readonly Step[] {
  switch (text.kind) {
    case 'latin-mass':
      return outlineOfMass(ordoOfText(text));
    case 'around-mass':
      return outlineAroundMass(text.time);
    case 'order-of-mass':
      return orderOfMass(text.prayer);
    case 'benediction':
      return BENEDICTION;
    case 'mysteries':
      return outlineOfRosaryPage(text.page);
    case 'confession-part':
      return outlineOfConfession(text.part);
    case 'stations':
      return outlineOfStation(text.station);
    case 'little-office':
      return outlineOfLittleOffice(text.date, text.hour);
    case 'sunday-office':
      return outlineOfSundayHour(text.date, text.hour);
    case 'marian-antiphon':
      return outlineOfAntiphon(text.date, text.antiphon);
    case 'angelus':
      return outlineOfAngelus(text.form);
    case 'litany':
      return LITANY;
    case 'fatima':
      return FATIMA_PRAYERS;
    case 'consecration':
      return outlineOfConsecration(text.form);
  }
}
