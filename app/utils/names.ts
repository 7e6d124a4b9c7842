function splitWords(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitWords(fullName)[0] ?? '';
}

/** The first characters of the first and the last word. */
export function getInitials(fullName: string): string {
  const [firstWord = '', ...otherWords] = splitWords(fullName);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
