import { TIDES } from '../../src/liturgy/mass/propersKeys';
import { ContentError, within } from '../errors';
import type { Importer } from '../passage';
import { Formulary, loadFormularies } from './formulary';
import { PIECES } from './pieces';
import { requestedKeys } from './requests';

/** Makes each piece of each formulary in just the forms in which some day says it. */
export const importPropers: Importer = ({ divinumOfficium }) => {
  const formularies = loadFormularies();
  return requestedKeys().flatMap((key) => {
    const [, id = '', piece, suffix] = key.split('/');
    const entry = formularies[id];
    // A key with no piece names a heading or response in content/texts/propers.
    if (piece === undefined || entry?.rite) return [];

    const make = PIECES[piece];
    if (!entry || !make) throw new ContentError(`Nothing in content/propers/formularies.yaml makes "${key}"`);
    const tide = TIDES.find((each) => each === suffix);
    return { key, rows: within(key, () => make(new Formulary(divinumOfficium, entry, tide))) };
  });
};
