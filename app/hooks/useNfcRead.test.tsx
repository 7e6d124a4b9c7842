import type { NavigationProp, ParamListBase } from '@react-navigation/native';

import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components';
import { useNfcRead } from './useNfcRead';

function ReaderScreen({ navigation }: { navigation: NavigationProp<ParamListBase> }) {
  const read = useNfcRead({ kind: 'readText', prompt: 'Hold the card close', onRead: jest.fn() });
  return (
    <>
      <Button label="Read" onPress={read.startRead} />
      <Button label="Leave" onPress={() => navigation.navigate('Previous')} />
    </>
  );
}

it('stops the radio when its screen loses focus', async () => {
  const { services } = await renderScreen(ReaderScreen);
  await pressButton('Read');
  expect(services.nfc.isReading).toBe(true);

  await pressButton('Leave');

  expect(services.nfc.isReading).toBe(false);
});
