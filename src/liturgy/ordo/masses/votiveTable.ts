import type { Colour, Kind } from '../../calendar/types';
import type { Wording } from '../../languages';
import type { FormularyId } from '../formularies';

type Row = readonly [id: string, kind: Kind, colour: Colour, la: string, en: string, es: string, pt: string];

// prettier-ignore
const ROWS = [
  ['votive-trinity', 'lord', 'white', 'De Sanctissima Trinitate', 'The Holy Trinity', 'La Santísima Trinidad', 'Santíssima Trindade'],
  ['votive-angels', 'saint', 'white', 'De Angelis', 'The Holy Angels', 'Los Santos Ángeles', 'Santos Anjos'],
  ['votive-joseph', 'saint', 'white', 'De S. Ioseph', 'St Joseph', 'San José', 'São José'],
  ['votive-peter-and-paul', 'apostle', 'red', 'De Ss. Petro et Paulo', 'Sts Peter and Paul', 'San Pedro y San Pablo', 'São Pedro e São Paulo'],
  ['votive-apostles', 'apostle', 'red', 'De omnibus Ss. Apostolis', 'All the Apostles', 'Todos los Apóstoles', 'Todos os Apóstolos'],
  ['votive-holy-ghost', 'lord', 'red', 'De Spiritu Sancto', 'The Holy Ghost', 'El Espíritu Santo', 'Espírito Santo'],
  ['votive-blessed-sacrament', 'lord', 'white', 'De Sanctissimo Eucharistiæ Sacramento', 'The Blessed Sacrament', 'El Santísimo Sacramento', 'Santíssimo Sacramento'],
  ['votive-high-priest', 'lord', 'white', 'De D. N. Iesu Christo summo et æterno Sacerdote', 'Christ the High Priest', 'Jesucristo, Sumo y Eterno Sacerdote', 'Jesus Cristo, Sumo e Eterno Sacerdote'],
  ['votive-cross', 'lord', 'red', 'De Sancta Cruce', 'The Holy Cross', 'La Santa Cruz', 'Santa Cruz'],
  ['votive-passion', 'lord', 'red', 'De Passione Domini', 'The Passion of Our Lord', 'La Pasión del Señor', 'Paixão do Senhor'],
  ['votive-sacred-heart', 'lord', 'white', 'De Sacratissimo Corde Iesu', 'The Sacred Heart', 'El Sagrado Corazón de Jesús', 'Sagrado Coração de Jesus'],
  ['votive-our-lady', 'mary', 'white', 'De Sancta Maria', 'Our Lady', 'Santa María', 'Nossa Senhora'],
  ['rorate', 'mary', 'white', 'De Sancta Maria in Adventu (Rorate)', 'Our Lady in Advent (Rorate)', 'Santa María en Adviento (Rorate)', 'Nossa Senhora no Advento (Rorate)'],
  ['votive-immaculate-heart', 'mary', 'white', 'De Immaculato Corde B. Mariæ Virginis', 'The Immaculate Heart', 'El Inmaculado Corazón de María', 'Imaculado Coração de Maria'],

  ['for-the-grace-of-the-holy-ghost', 'lord', 'red', 'Ad postulandam gratiam Spiritus Sancti', 'For the grace of the Holy Ghost', 'Para pedir la gracia del Espíritu Santo', 'Para pedir a graça do Espírito Santo'],
  ['in-thanksgiving', 'lord', 'white', 'Pro gratiarum actione', 'In thanksgiving', 'En acción de gracias', 'Em ação de graças'],
  ['for-electing-a-pope', 'need', 'red', 'Pro eligendo Summo Pontifice', 'For the election of a pope', 'Para la elección del papa', 'Para a eleição do papa'],
  ['for-the-pope', 'need', 'white', 'In die coronationis Papæ et in eius anniversario', 'The pope’s coronation or its anniversary', 'Coronación del papa o su aniversario', 'Coroação do papa ou seu aniversário'],
  ['for-vocations', 'need', 'violet', 'Ad vocationes ecclesiasticas petendas', 'For vocations', 'Por las vocaciones', 'Pelas vocações'],
  ['for-the-missions', 'need', 'violet', 'Pro Fidei propagatione', 'For the spread of the Faith', 'Por la propagación de la fe', 'Pela propagação da fé'],
  ['for-the-church', 'need', 'violet', 'Pro Ecclesiæ defensione', 'For the defence of the Church', 'Por la defensa de la Iglesia', 'Pela defesa da Igreja'],
  ['for-unity', 'need', 'violet', 'Pro unitate Ecclesiæ', 'For the unity of the Church', 'Por la unidad de la Iglesia', 'Pela unidade da Igreja'],
  ['in-time-of-war', 'need', 'violet', 'Tempore belli', 'In time of war', 'En tiempo de guerra', 'Em tempo de guerra'],
  ['for-peace', 'need', 'violet', 'Pro pace', 'For peace', 'Por la paz', 'Pela paz'],
  ['in-time-of-pestilence', 'need', 'violet', 'Tempore mortalitatis', 'In time of pestilence', 'En tiempo de epidemia', 'Em tempo de epidemia'],
  ['for-forgiveness', 'need', 'violet', 'Pro remissione peccatorum', 'For the forgiveness of sins', 'Por el perdón de los pecados', 'Pela remissão dos pecados'],
  ['for-travellers', 'need', 'violet', 'Pro peregrinantibus et iter agentibus', 'For pilgrims and travellers', 'Por los peregrinos y viajeros', 'Pelos peregrinos e viajantes'],
  ['for-the-sick', 'need', 'violet', 'Pro infirmis', 'For the sick', 'Por los enfermos', 'Pelos enfermos'],
  ['for-a-good-death', 'need', 'violet', 'Ad postulandam gratiam bene moriendi', 'For a good death', 'Para pedir una buena muerte', 'Para pedir uma boa morte'],
  ['for-any-need', 'need', 'violet', 'Pro quacumque necessitate', 'For any need', 'Por cualquier necesidad', 'Por qualquer necessidade'],
] as const satisfies readonly Row[];

export type VotiveId = (typeof ROWS)[number][0];

export interface Votive {
  id: VotiveId;
  kind: Kind;
  colour: Colour;
  name: Wording;
}

/** The Missal's votive Masses, in its order: through the week, then for various needs. Colours are by nn. 120-130. */
export const VOTIVES: readonly Votive[] = ROWS.map(([id, kind, colour, la, en, es, pt]) => ({
  id,
  kind,
  colour,
  name: { la, en, es, pt },
}));

/** Those that say the Propers of a feast or of another votive Mass (nn. 314-315). */
export const BORROWED: Partial<Record<VotiveId, FormularyId>> = {
  'votive-sacred-heart': 'sacred-heart',
  rorate: 'our-lady-in-advent',
  'votive-immaculate-heart': 'immaculate-heart',
  'for-the-grace-of-the-holy-ghost': 'votive-holy-ghost',
  'in-thanksgiving': 'votive-trinity',
  'for-the-missions': 'propagation-of-the-faith',
};
