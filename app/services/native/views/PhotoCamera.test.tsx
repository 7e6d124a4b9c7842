import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { PhotoCamera } from './PhotoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: ({ containerFormat = 'heic' }) => ({
    capturePhotoToFile: async () => ({ filePath: `/cache/capture.${containerFormat}` }),
  }),
}));

it('uploads a JPEG from a file URI', async () => {
  const ref = createRef();
  const formData = { append: jest.fn() };
  render(<PhotoCamera ref={ref} facing="back" isActive onError={jest.fn()} />);

  const photo = await ref.current.takePhoto();
  photo.appendTo(formData, 'photo');

  const expected = { uri: 'file:///cache/capture.jpeg', name: 'photo.jpg', type: 'image/jpeg' };
  expect(formData.append).toHaveBeenCalledWith('photo', expected);
});
