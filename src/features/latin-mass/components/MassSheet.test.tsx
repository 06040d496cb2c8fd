import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { launch, scrollTo, tap, textOpens, topBlock } from '../../../../test/app';
import { contentOf, echoContent } from '../../../../test/echoContent';
import { AT_REST_MS } from '../../../hooks/useIsAtRest';

const FIRST_FRIDAY = '2027-11-05';

async function openMass(date = FIRST_FRIDAY, content = echoContent) {
  await launch({ at: `${date}T07:00`, content });
  await tap('Latin Mass');
  await textOpens();
}

async function openSheet(date, content) {
  await openMass(date, content);
  await tap(/^Which Mass is it/);
}

async function seek(typed) {
  await tap('Any Mass, by name');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name of the Mass'), typed));
}

/** Each row's label, less its Introit. */
const listed = () =>
  screen.getAllByRole('radio', { name: /, / }).map(({ props }) => props.accessibilityLabel.split(', proper/')[0]);

const opens = async (name) => expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

describe('the likely Masses', () => {
  it('come likeliest first, each with its colour and reason', async () => {
    await openSheet();
    expect(listed()).toEqual([
      'Mass of the day, Green',
      'The Sacred Heart, White · First Friday',
      'The Holy Cross, Red · Friday’s votive',
      'The Passion of Our Lord, Red · Friday’s votive',
      'Daily Mass for the Dead, Black · Week of All Souls',
    ]);
  });

  it('name both colours where the vestments change', async () => {
    await openSheet('2027-03-27');
    expect(listed()).toEqual([expect.stringMatching(/Violet, then white$/)]);
  });

  it('are read while the user chooses', async () => {
    const content = { read: jest.fn(echoContent.read) };
    await openSheet(FIRST_FRIDAY, content);
    await act(() => jest.advanceTimersByTimeAsync(AT_REST_MS));
    content.read.mockClear();
    await tap(/^The Holy Cross/, 'radio');
    expect(screen.getByText('proper/votive-cross/collect (en)')).toBeOnTheScreen();
    expect(content.read).not.toHaveBeenCalled();
  });

  it('show the first words of their Introits', async () => {
    const introit = [{ id: 'antiphon', style: 'hymn', la: 'Nos autem gloriári' }];
    await openSheet(FIRST_FRIDAY, contentOf({ 'proper/votive-cross/introit/lenten': introit }));
    expect(await screen.findByLabelText('The Holy Cross, Red · Friday’s votive, Nos autem')).toBeOnTheScreen();
  });

  it('are listed though their Introits cannot be read', async () => {
    const content = { read: jest.fn(echoContent.read) };
    await openMass(FIRST_FRIDAY, content);
    content.read.mockRejectedValue(new Error('I/O error'));
    await tap(/^Which Mass is it/);
    expect(await screen.findByLabelText('The Sacred Heart, White · First Friday')).toBeOnTheScreen();
  });

  it('stay in view when Sung Mass is chosen', async () => {
    await openSheet();
    await tap('Sung Mass', 'radio');
    await tap(/^The Sacred Heart/, 'radio');
    expect(await screen.findByLabelText(/5 November · Sung Mass · White/)).toBeOnTheScreen();
  });

  it('are joined by whichever other Mass is open', async () => {
    await openSheet();
    await tap('Wedding');
    await tap(/^Which Mass is it/);
    expect(screen.getByRole('radio', { name: /^Nuptial Mass/ })).toBeChecked();
  });
});

describe('the other Masses', () => {
  it.each([
    ['Funeral', 'Funeral Mass'],
    ['Funeral', 'Requiem on the seventh day'],
    ['All votive Masses', 'For peace'],
  ])('lead from "%s" to "%s"', async (others, name) => {
    await openSheet();
    await tap(others);
    await tap(new RegExp(`^${name}`), 'radio');
    await opens(name);
  });

  it('open the Nuptial Mass at once where a wedding has no other', async () => {
    await openSheet();
    await tap('Wedding');
    await opens('Nuptial Mass');
  });

  it('offer a wedding within the Mass of a Sunday, and say which needs leave', async () => {
    await openSheet('2027-06-13');
    await tap('Wedding');
    expect(listed()).toEqual(['Mass of the day, with a wedding, Green', 'Nuptial Mass, White · By special leave']);
  });

  it('give way to the first page on Android’s Back', async () => {
    await openSheet();
    await tap('Funeral');
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await opens('Which Mass is it?');
  });
});

describe('a Mass by name', () => {
  it('opens on the day being read, at the part being read', async () => {
    await openMass();
    await scrollTo('/epistle (');
    await tap(/^Which Mass is it/);
    await seek('CAECILIAE');
    await tap(/^St Cecilia/, 'radio');
    await screen.findAllByText(/cecilia\/epistle/);
    expect(screen.getByText('5 November · Low Mass')).toBeOnTheScreen();
    expect(topBlock().en).toMatch(/cecilia\/epistle/);
  });

  it('is told from a votive Mass of that name by its next date', async () => {
    await openSheet();
    await seek('sao jose');
    expect(listed().slice(0, 2).sort()).toEqual(['St Joseph, White', 'St Joseph, White · 20 March 2028']);
  });

  it.each([
    ['', /^Type a saint/],
    ['Padre Pio', /^No Mass was found/],
    ['st', /^There are more/],
  ])('says what to do next after "%s"', async (typed, advice) => {
    await openSheet();
    await seek(typed);
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  describe('that cannot leave its own day', () => {
    beforeEach(async () => {
      await openMass();
      await scrollTo('mass/sanctus');
      await tap(/^Which Mass is it/);
      await seek('gaudete');
      await tap(/^3rd Sunday of Advent, Rose · 12 December 2027/, 'radio');
      await screen.findAllByText(/advent-3\/introit/);
    });

    it('opens on that day, at the part being read', () => {
      expect(screen.getByText('12 December · Low Mass')).toBeOnTheScreen();
      expect(topBlock().part).toBe('sanctus');
    });

    it('leaves today’s Mass as it was', async () => {
      await scrollTo('postcommunion');
      await tap('Back');
      await tap('Open today’s Mass');
      await textOpens();
      expect(screen.getByText('5 November · Low Mass')).toBeOnTheScreen();
      expect(topBlock().part).toBe('sanctus');
    });
  });
});
