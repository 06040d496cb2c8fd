import { incipitOf } from '../../../src/liturgy/incipit';
import { likelyMasses, listingNamed } from '../../../src/liturgy/mass/listings';
import { namedMasses } from '../../../src/liturgy/ordo/catalogue';
import { readPassages } from '../../../src/services/content/readPassages';
import { realContent } from '../realContent';

async function incipitsOf(masses) {
  const keys = masses.flatMap(({ introit }) => introit ?? []);
  const passages = await realContent.read((database) => readPassages(database, keys));
  return keys.map((key) => ({ key, words: incipitOf(passages.get(key) ?? []) }));
}

it('names the Introits of a First Friday', async () => {
  const incipits = await incipitsOf(likelyMasses('2027-11-05', 'universal').slice(0, 3));
  expect(incipits.map(({ words }) => words)).toEqual(['Dicit Dóminus', 'Cogitatiónes', 'Nos autem']);
});

it.each(['2027-02-03', '2027-04-20', '2027-10-29'])('names every Introit in a few words on %s', async (date) => {
  const incipits = await incipitsOf(namedMasses('br').map(({ id }) => listingNamed(id, date, 'br')));
  expect(incipits.filter(({ words }) => !words || words.length > 30)).toEqual([]);
});
