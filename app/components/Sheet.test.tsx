import {
  NavigationContainer,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { render, screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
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
    { wrapper: NavigationContainer },
  );

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText('You will need a new code.')).toBeOnTheScreen();
  expect(scrollView.queryByText('Confirm')).toBeNull();
});

it('hides a nested sheet before its parent when their screen loses focus', async () => {
  const hiddenSheets: string[] = [];

  function UnmountRecorder({ name }: { name: string }) {
    useEffect(() => () => void hiddenSheets.push(name), [name]);
    return null;
  }

  function NestedSheetsScreen({ navigation }: { navigation: NavigationProp<ParamListBase> }) {
    return (
      <Sheet visible title="Choose dates" onClose={jest.fn()}>
        <UnmountRecorder name="parent" />
        <Sheet visible title="First day" onClose={jest.fn()}>
          <UnmountRecorder name="nested" />
          <Button label="Leave" onPress={() => navigation.navigate('Previous')} />
        </Sheet>
      </Sheet>
    );
  }
  await renderScreen(NestedSheetsScreen);

  await pressButton('Leave');

  expect(hiddenSheets).toEqual(['nested', 'parent']);
});
