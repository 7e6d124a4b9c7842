import { TOTP_SECRET } from '../../test/fixtures/cards';
import {
  encodeCardPayload,
  generateTotpCode,
  getRemainingSeconds,
  parseCardPayload,
} from './cardCode';

describe('generateTotpCode', () => {
  it.each([
    [59, '46119246'],
    [1111111109, '68084774'],
    [1111111111, '67062674'],
    [1234567890, '91819424'],
    [2000000000, '90698825'],
    [20000000000, '77737706'],
  ])('matches the RFC 6238 vector at %d s', (unixSeconds, expected) => {
    expect(generateTotpCode(TOTP_SECRET, unixSeconds * 1000)).toBe(expected);
  });
});

describe('getRemainingSeconds', () => {
  it.each([
    [0, 30],
    [12_400, 18],
    [29_999, 1],
    [30_000, 30],
  ])('at %d ms is %d', (timestampMs, expected) => {
    expect(getRemainingSeconds(timestampMs)).toBe(expected);
  });
});

describe('parseCardPayload', () => {
  it('reads what encodeCardPayload wrote', () => {
    const expected = { cardNumber: '482109375512', totpCode: '00119246' };

    expect(parseCardPayload(encodeCardPayload(expected))).toEqual(expected);
  });

  it.each([
    '',
    'https://example.com',
    'lintel:card:482109375512',
    'lintel:card:482109375512:4611924',
    'lintel:card:482109375512:46119246:1',
    'lintel:gate:482109375512:46119246',
  ])('rejects %j', (payload) => {
    expect(parseCardPayload(payload)).toBeNull();
  });
});
