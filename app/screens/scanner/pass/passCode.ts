/** Accepts 8 letters and digits in any case, with or without the dash. */
export function isPassCode(text: string): boolean {
  return /^[a-z\d]{8}$/i.test(text.replace(/[\s–-]/g, ''));
}
