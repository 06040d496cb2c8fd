import type { Row } from '../../src/liturgy/text';
import { rowsOfEntry } from '../compose/rowsOfEntry';
import { ContentError, within } from '../errors';
import type { Importer } from '../passage';
import type { Section } from '../propers/formulary';
import type { Upstreams } from '../upstreams';
import { antiphon, endingInAlleluias, invitatory } from './antiphons';
import { Offices } from './offices';
import { hymn, reading, refrain, responsory, versicle } from './pieces';
import { psalm } from './psalms';
import { requestedKeys } from './requests';

/**
 * Makes the passage of a key such as `hours/psalm/109` or `hours/advent-1/lauds/antiphon-2`.
 * An antiphon's key may end in `/with-alleluia` or `/without-alleluia`.
 */
function passageMaker({ divinumOfficium, read }: Upstreams): (key: string) => Row[] {
  const offices = new Offices(divinumOfficium);
  const makers: Record<string, (section: Section, number: number) => Row[]> = {
    invitatory: (section) =>
      invitatory(section, offices.read('Psalterium/Invitatorium'), offices.read('Psalterium/Common/Prayers:Gloria')),
    antiphon,
    'canticle-antiphon': antiphon,
    'haec-dies': antiphon,
    chapter: reading,
    lesson: reading,
    hymn,
    versicle,
    responsory,
    refrain,
    collect: ({ address }) => rowsOfEntry({ id: 'prayer', from: address }, read),
  };

  return (key) => {
    const [, office = '', hour = '', piece = '', variant] = key.split('/');
    if (office === 'psalm') return psalm(offices, hour);

    const [kind = '', number = 1] = piece.split(/-(?=\d)/);
    const make = makers[kind];
    if (!make) throw new ContentError(`nothing in content/hours makes a piece called "${kind}"`);
    const rows = make(offices.find(office, hour, piece.replace('refrain', 'responsory')), Number(number));
    return variant ? rows.map((row) => endingInAlleluias(row, variant === 'with-alleluia' ? 1 : 0)) : rows;
  };
}

/** Makes just the psalms and pieces that some hour says. A shorter key names a formula in content/texts/hours. */
export const importHours: Importer = (upstreams) => {
  const rowsOf = passageMaker(upstreams);
  return requestedKeys()
    .filter((key) => /^hours\/.+\//.test(key))
    .map((key) => ({ key, rows: within(key, () => rowsOf(key)) }));
};
