import { random } from './random';

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(1),
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(2),
}));

it('takes bytes from the source that has no Math.random fallback', async () => {
  expect(await random.getBytes(3)).toEqual(Uint8Array.of(2, 2, 2));
});
