import { sundayHour } from './breviary';

it.each([
  ['St James', '2027-07-25', 'lauds', /^vos qui reliquistis .* annuntiaverunt opera .* oremus esto domine/],
  ['All Saints', '2027-10-31', 'vespers', /^angeli archangeli .* laetamini in domino .* oremus .* omnium sanctorum/],
  ['St Joseph', '2028-03-19', 'vespers', /^exsurgens ioseph .* constituit eum .* oremus sanctissimae genetricis/],
  ['a green Sunday', '2027-08-15', 'lauds', /^cum transiret iesus .* dominus regnavit .* oremus .* fidei spei/],
  ['a green Sunday', '2027-08-15', 'vespers', /^unus autem ex illis .* dirigatur domine .* oremus .* fidei spei/],
  ['a Sunday of Advent', '2030-12-08', 'vespers', /^tu es qui venturus .* rorate caeli .* oremus excita domine/],
  ['a Sunday after Easter', '2028-04-30', 'vespers', /^ego sum pastor .* mane nobiscum domine alleluia quoniam/],
])('commemorates %s on %s at %s, by antiphon, versicle and collect', async (_, date, hour, words) => {
  expect((await sundayHour(date, hour)).said('commemoration')).toMatch(words);
});

it.each([
  ['with alleluias after Easter', '2027-04-04', 'tibi alleluia ave maria gratia plena alleluia dominus tecum alleluia'],
  ['with none in Lent', '2030-03-24', 'tibi ave maria gratia plena dominus tecum oremus'],
])('commemorates the Annunciation %s', async (_, date, words) => {
  expect((await sundayHour(date, 'vespers')).said('commemoration')).toContain(words);
});

it('adds no alleluia to an antiphon that has its own', async () => {
  expect((await sundayHour('2027-04-25', 'lauds')).said('commemoration')).toContain(
    'laetitiae alleluia alleluia pretiosa',
  );
});

it('joins St Paul’s collect to St Peter’s, under one conclusion', async () => {
  const said = (await sundayHour('2060-02-22', 'lauds')).said('commemoration');
  expect(said).toMatch(/nexibus liberemur deus qui multitudinem gentium .* per dominum/);
});

it('makes the commemoration between the collect and the conclusion', async () => {
  const parts = new Set((await sundayHour('2027-07-25', 'lauds')).blocks.map(({ part }) => part));
  expect([...parts].slice(-3)).toEqual(['collect', 'commemoration', 'conclusion']);
});
