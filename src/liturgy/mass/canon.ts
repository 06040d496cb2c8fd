import type { MassOrdo } from '../ordo/types';
import type { Step } from '../text';
import { postureAt } from './postures';
import { heading, part, proper, properPart, rubric, sungByAll, words } from './steps';

function preface(ordo: MassOrdo): Step[] {
  return properPart('preface', [
    heading('preface'),
    postureAt('preface', ordo),
    words('preface-dialogue'),
    proper(words('preface', ordo.preface), ordo.preface !== 'common'),
  ]);
}

function sanctus(ordo: MassOrdo): Step[] {
  return part('sanctus', [
    heading('sanctus'),
    postureAt('sanctus', ordo),
    rubric('sanctus', ordo.form),
    sungByAll(words('sanctus'), ordo),
  ]);
}

function communicantes(ordo: MassOrdo): Step[] {
  return part('communicantes', [
    heading('communicantes'),
    proper(words('communicantes', ordo.communicantes), ordo.communicantes !== 'common'),
    words('communicantes-saints'),
  ]);
}

function hancIgitur(ordo: MassOrdo): Step[] {
  return part('hanc-igitur', [
    heading('hanc-igitur'),
    rubric('hanc-igitur'),
    proper(words('hanc-igitur', ordo.hancIgitur), ordo.hancIgitur !== 'common'),
    words('hanc-igitur-petition'),
  ]);
}

/** From the Preface to the end of the Canon. */
export function canon(ordo: MassOrdo): Step[] {
  return [
    ...preface(ordo),
    ...sanctus(ordo),
    ...part('canon', [heading('canon'), words('canon')]),
    ...communicantes(ordo),
    ...hancIgitur(ordo),
    ...part('quam-oblationem', [words('quam-oblationem')]),
    ...part('qui-pridie', [heading('qui-pridie'), rubric('qui-pridie'), words('qui-pridie')]),
    ...part('consecration', [words('consecration')]),
    ...part('after-consecration', [heading('after-consecration'), words('after-consecration')]),
  ];
}
