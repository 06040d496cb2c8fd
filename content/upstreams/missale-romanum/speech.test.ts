import { tidy } from '../line';
import { speechOf } from './speech';

const linesOf = (html) => speechOf(html).split('\n').map(tidy).filter(Boolean);
const red = (words) => `<span class="red">${words}</span>`;

it('runs sense lines together, and joins an initial to its word', () => {
  expect(linesOf('<span class="cap">O</span>ne,<br>two,\r\n<p>three.</p>')).toEqual(['One, two, three.']);
});

it('leaves out a rubric', () => {
  expect(linesOf(`One, ${red('He bows.')} two.`)).toEqual(['One, two.']);
});

it('keeps the place of a name, without its footnote mark', () => {
  expect(linesOf(`For ${red('N.*')} and all.`)).toEqual(['For N. and all.']);
});

it('keeps the brackets of optional words, and makes them round', () => {
  expect(linesOf(`${red('[')}Saint ${red('N.: the patron]')}`)).toEqual(['(Saint N.)']);
});

it('leaves no brackets where only a rubric and its button stood', () => {
  expect(linesOf(`One. ${red('(On feasts: ')}<span class="boton">More</span>${red(')')}`)).toEqual(['One.']);
});

it('begins a line at each alternative', () => {
  expect(linesOf(`One.${red('Or:')}Two.`)).toEqual(['One.', 'Two.']);
});

it('gives the people a line of their own inside the priest’s words', () => {
  expect(linesOf('One.<p class="pueblo">Amen.</p>Two.')).toEqual(['One.', 'R. Amen.', 'Two.']);
});

it.each(['class="octava_pascua"', 'class="solo_misa_jueves_sto"', 'style="display: none"', 'style="margin-left: 2%"'])(
  'leaves out the occasional words marked %s',
  (mark) => {
    expect(linesOf(`Go<span ${mark}>, today</span>.`)).toEqual(['Go.']);
  },
);
