import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SafeArea } from './SafeArea';

it('pads the named edges, and no others, in its first render', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <SafeArea edges={['top']} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.root).toHaveStyle({ paddingTop: 47 });
  expect(screen.root).not.toHaveStyle({ paddingBottom: 34 });
});
