import { load } from 'cheerio';

/** Buttons, titles, and the words that a rubric quotes. */
const NOT_SPOKEN = '.boton, h2, h4, .cursiva, i';
/** What is said only on some days. The indented part is Spain's addition to the Roman Canon on Sundays. */
const OCCASIONAL = '[style*="display: none"], .octava_pascua, .solo_misa_jueves_sto, [style="margin-left: 2%"]';

const OR = /^\s*(Vel|Or|O bien|Ou)\b/;

/** Red print is a rubric, but for the "N." that stands for a name and the brackets around optional words. */
function remainsOfRubric(rubric: string): string {
  if (OR.test(rubric)) return '\n';
  return (rubric.match(/\bN\.|[()[\] ]/g) ?? []).join('').replaceAll('[', '(').replaceAll(']', ')');
}

/** What is said in a slot. An alternative begins a new line, and the people's words are a line that begins "R.". */
export function speechOf(html: string): string {
  const $ = load(html.replace(/\s+/g, ' '), null, false);
  $(`${NOT_SPOKEN}, ${OCCASIONAL}`).remove();
  $('br, p, div, .cruzroja').before(' ').after(' ');
  $('.red').text((_, rubric) => remainsOfRubric(rubric));
  $('.pueblo').prepend('\nR. ').append('\n');
  return $.text()
    .replace(/[ :]+\)/g, ')')
    .replaceAll('()', '');
}
