import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/pressButton';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('replaces a crash with a screen that can render the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await pressButton('Try again');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
