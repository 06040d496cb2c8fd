import { inventedFormulary, withTranslation } from '../../test/inventedMissal';

const OF_THE_COMMON = '[Rank]\n;;Duplex;;3;;vide C2\n';
const otherFiles = {
  ...withTranslation(
    'Commune/C2',
    '[Introitus]\ncommunis\n[Oratio]\nbeáti N. et N.\n[Secreta]\nbeáto N.',
    '[Introitus]\ncommon\n[Oratio]\nof blessed N. and N.\n[Secreta]\nblessed N.',
  ),
  ...withTranslation('Commune/C2p', '[Introitus]\npaschalis', '[Introitus]\nof Easter'),
};

it('takes from the Common what the day lacks', () => {
  expect(inventedFormulary(OF_THE_COMMON, '', { otherFiles }).read(['Introitus']).text.en).toBe('common');
});

it('takes the Paschal Common in Paschaltide', () => {
  const formulary = inventedFormulary(OF_THE_COMMON, '', { otherFiles, tide: 'paschal' });
  expect(formulary.read(['Introitus']).text.la).toBe('paschalis');
});

it("prefers the translation beside the Latin to one typed into the borrower's file", () => {
  const formulary = inventedFormulary('[Introitus]\n@Commune/C2', '[Introitus]\nanother text', { otherFiles });
  expect(formulary.read(['Introitus']).text.pt).toBe('common');
});

it('fills the blank with the name in the case that each prayer needs', () => {
  const latin = `${OF_THE_COMMON}[Name]\nGaii et Titi\nSecreta=Gaio`;
  const formulary = inventedFormulary(latin, '[Name]\nGaius and Titus', { otherFiles });
  expect(formulary.read(['Oratio']).text).toMatchObject({ la: 'beáti Gaii et Titi', en: 'of blessed Gaius and Titus' });
  expect(formulary.read(['Secreta']).text.la).toBe('beáto Gaio');
});

it('refuses to fill a translation with the Latin name', () => {
  const formulary = inventedFormulary(`${OF_THE_COMMON}[Name]\nGaii`, '', { otherFiles });
  expect(() => formulary.read(['Oratio'])).toThrow('do:missa/Sancti/Day:Name (en) is missing');
});

it('refuses a section that has no translation', () => {
  expect(() => inventedFormulary('[Oratio]\nunum', '').read(['Oratio'])).toThrow('Sancti/Day:Oratio (en) is missing');
});
