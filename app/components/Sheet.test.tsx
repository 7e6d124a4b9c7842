import { render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';

it('scrolls its description and not its footer', () => {
  render(
    <Sheet
      visible
      title="Sign out?"
      description="You will need a new code."
      footer={<Button label="Confirm" onPress={jest.fn()} />}
      onClose={jest.fn()}
    />,
  );

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText('You will need a new code.')).toBeOnTheScreen();
  expect(scrollView.queryByText('Confirm')).toBeNull();
});
