import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

import type { RandomService } from '../random';

export const random: RandomService = {
  // The synchronous getRandomBytes can fall back to Math.random in a development build.
  getBytes: getRandomBytesAsync,
  createUuid: randomUUID,
};
