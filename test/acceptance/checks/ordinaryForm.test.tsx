import { screen } from '@testing-library/react-native';

import { kill, launch, tap, textOpens } from '../../app';
import { realContent } from '../realContent';

async function openMass() {
  await launch({ content: realContent });
  await tap('Mass');
  await tap(/^Order of Mass/);
  await textOpens();
}

it('4. Eucharistic Prayer choice: Reconciliation II is still selected when the Mass is reopened', async () => {
  await openMass();
  await tap('Choose the prayer, Roman Canon');
  await tap(/^Reconciliation II,/, 'radio');
  await kill();

  await openMass();

  expect(screen.getByRole('button', { name: 'Choose the prayer, Reconciliation II' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^You, therefore, almighty Father/)).toBeOnTheScreen();
});
