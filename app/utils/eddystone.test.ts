import { getEddystoneInstance, getEddystoneNamespace } from './eddystone';

it('takes the namespace from both ends of the UUID', () => {
  const actual = getEddystoneNamespace('8B0CA750-E7A7-4E14-BD99-095477CB3E77');

  expect(actual).toBe('8b0ca750095477cb3e77');
});

it('encodes major and minor in the instance as big-endian hexadecimal', () => {
  expect(getEddystoneInstance(1, 65_535)).toBe('00000001ffff');
});
