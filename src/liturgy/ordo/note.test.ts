import { ordoOf } from '.';

it.each([
  ['2027-04-05', 'en', 'The Annunciation, moved from 25 March'],
  ['2027-04-05', 'es', 'La Anunciación: celebración trasladada del 25 de marzo'],
  ['2038-05-03', 'pt', 'São José Operário: celebração transferida de 1º de maio'],
  ['2028-03-20', 'la', 'S. Ioseph: celebratio a die 19 martii translata'],
  ['2028-03-19', 'en', 'St Joseph: moved to 20 March this year'],
  ['2027-01-07', 'en', 'Weekday: the Mass of the Epiphany is repeated'],
  ['2027-05-24', 'en', 'Weekday: the Mass of the 1st Sunday after Pentecost is said'],
  ['2027-04-06', 'en', 'Weekday: the Mass of Low Sunday is said'],
  ['2031-09-14', 'en', 'The feast replaces the Mass of the 15th Sunday after Pentecost'],
  ['2027-03-17', 'en', 'St Patrick: the feast gives way to the Mass of the day'],
])('explains %s in %s: %s', (date, language, note) => {
  expect(ordoOf(date, 'day', 'low').note[language]).toBe(note);
});

it.each([
  ['a plain Sunday', '2027-10-03', 'day'],
  ['a feast on its own day', '2027-08-16', 'day'],
  ['a Mass that the user chose', '2027-11-05', 'requiem'],
  ['a moved feast at a funeral', '2027-04-05', 'funeral'],
])('says nothing of %s', (_, date, choice) => {
  expect(ordoOf(date, choice, 'low').note).toBeUndefined();
});

it.each([
  ['nuptial', 'Today this Mass is said only by special leave'],
  ['day-with-wedding', 'Nuptial Mass: today only its prayers are said, within the Mass of the day'],
])('says what a Sunday does to %s', (id, note) => {
  expect(ordoOf('2027-06-13', id, 'low').note.en).toBe(note);
});
