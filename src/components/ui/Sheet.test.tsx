import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { launch, tap } from '../../../test/app';
import { Sheet } from './Sheet';

/** Lays out the Contents of the Mass once for each of these tops of its current row, and gives where it scrolled to. */
async function scrollsFor(...tops) {
  await launch();
  await tap('Latin Mass');
  await tap('Contents');
  const body = screen.UNSAFE_getByType(Sheet).findByType(ScrollView);
  body.instance.scrollTo.mockClear();
  for (const top of tops) {
    View.prototype.measureLayout.mockImplementationOnce((_, onMeasured) => onMeasured(0, top));
    await act(async () => fireEvent(body, 'contentSizeChange'));
  }
  return body.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

it('follows its current row when rows arrive above it', async () => {
  expect(await scrollsFor(500, 900)).toEqual([380, 780]);
});

it('stays where it is when rows arrive below its current row', async () => {
  expect(await scrollsFor(500, 500)).toEqual([380]);
});
