// The zero of the ASCII, Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** Returns the digits of `text` in ASCII. A number pad types the digits of its language. */
export function extractDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => codePoint - zeroCodePoint);
    return offsets.find((offset) => offset >= 0 && offset <= 9) ?? '';
  }).join('');
}
