import { inventedFormulary, withTranslation } from '../../test/inventedMissal';
import { PIECES } from './pieces';

const make = (piece, ...formulary) => PIECES[piece](inventedFormulary(...formulary));
const columns = (rows) => rows.map(({ posture, la, en }) => posture ?? [la, en].filter(Boolean).join(' = '));

describe('an antiphon', () => {
  const offertory = (latin, english, tide) =>
    columns(make('offertory', `[Offertorium]\n${latin}`, `[Offertorium]\n${english}`, { tide }));

  it('gains its Paschal alleluia once, whether or not a translation has typed it', () => {
    expect(offertory('Unum. (Allelúja.)', 'One. Alleluia.', 'paschal')).toEqual(['Unum, allelúia. = One, alleluia.']);
  });

  it('has no alleluia in translation where the Latin has none', () => {
    expect(offertory('Unum.', 'One, alleluia.')).toEqual(['Unum. = One.']);
  });

  it('loses even its own alleluias after Septuagesima', () => {
    expect(offertory('Unum, allelúja: duo, allelúja.', 'One: two.', 'lenten')).toEqual(['Unum: duo. = One: two.']);
  });

  it('leaves behind the alleluias of a Paschal Mass from which it is borrowed', () => {
    const otherFiles = withTranslation('Tempora/Pasc1-0', '[Communio]\nUnum, allelúja.', '[Communio]\nOne, alleluia.');
    expect(columns(make('communion', '[Communio]\n@Tempora/Pasc1-0', '', { otherFiles }))).toEqual(['Unum. = One.']);
  });
});

describe('the chants after the Epistle', () => {
  const latin = '[Graduale]\n!Ps 1:1\nUnum.\nV. Duo. Allelúja, allelúja.\n!Ps 3:3\nTria. Allelúja.';
  const english = '[Graduale]\nAlleluia, alleluia\nOne.\nTwo.\nV. Three.';

  it('end the Gradual where the Latin has its alleluias, wherever a translation has them', () => {
    expect(columns(make('gradual', latin, english))).toEqual(['Ps 1:1', 'Unum. = One.', 'Duo. = Two.']);
  });

  it('begin the Alleluia with two alleluias in every language', () => {
    expect(columns(make('alleluia', latin, english))).toEqual([
      'Allelúia, allelúia. = Alleluia, alleluia.',
      'Ps 3:3',
      'Tria. = Three.',
    ]);
  });

  it('are refused rather than paired wrongly', () => {
    expect(() => make('gradual', latin, '[Graduale]\nOne. Two.\nThree.')).toThrow('la 3, en 2');
  });

  it('have all kneel for the verse that follows the rubric', () => {
    const tract = '[Graduale]\nUnum.\n_\n!Tractus\nDuo. (Hic genuflectitur)\nV. Tria.';
    const rows = make('tract', tract, '[Graduale]\nOne.\nTwo.\nThree. (Kneel.)');
    expect(columns(rows)).toEqual(['Duo. = Two.', 'kneel', 'Tria. = Three.', 'sit']);
  });

  it('give a Sequence a row for each stanza, and leave its last alleluia to the outline', () => {
    const rows = make('sequence', '[Sequentia]\nUnum\nduo.\n_\nTria. Amen. Allelúja.', '[Sequentia]\nOne.\n_\nThree.');
    expect(columns(rows)).toEqual(['Unum\nduo. = One.', 'Tria. Amen. = Three.']);
  });
});

describe('a conclusion', () => {
  const otherFiles = withTranslation(
    'Ordo/Prayers',
    '[Qui vivis]\nr. Qui vivis, per ómnia sǽcula.\nR. Amen.',
    '[Qui vivis]\nr. Who livest, world without end.\nR. Amen',
  );

  it('is the one that the Latin names, whichever a translation names', () => {
    const rows = make('collect-conclusion', '[Oratio]\nUnum:\n$Qui vivis', '[Oratio]\nOne.\n$Per Dominum', {
      otherFiles,
    });
    expect(rows.map(({ en }) => en)).toEqual(['Who livest, world without end.', 'Amen.']);
  });

  it('stops, in a Secret, before the words that are said aloud', () => {
    const rows = make('secret-conclusion', '[Secreta]\nUnum:\n$Qui vivis', '[Secreta]\nOne.', { otherFiles });
    expect(columns(rows)).toEqual(['Qui vivis: = Who livest:']);
  });
});

it('announces a reading from its Latin title, though a translation has none', () => {
  const rows = make('epistle', '[Lectio]\nLéctio Jonæ Prophétæ\n!Jonæ 3:1\nUnum.', '[Lectio]\n!Jonah 9:9\nOne.');
  expect(columns(rows)).toEqual([
    'Léctio Ionæ Prophétæ. = A reading from the prophet Jonah.',
    'Jonæ 3:1',
    'Unum. = One.',
  ]);
});
