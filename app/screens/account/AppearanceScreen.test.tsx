import { screen } from '@testing-library/react-native';

import { pressOption } from '../../../test/fillField';
import { renderScreen } from '../../../test/renderScreen';
import { colorsByScheme } from '../../theme';
import { AppearanceScreen } from './AppearanceScreen';

it('keeps the chosen appearance after a restart', async () => {
  const { services } = await renderScreen(AppearanceScreen);
  await pressOption('radio', 'Dark');
  screen.unmount();

  await renderScreen(AppearanceScreen, { services });

  expect(screen.getByRole('heading')).toHaveStyle({ color: colorsByScheme.dark.text });
});
