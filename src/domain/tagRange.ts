/**
 * Tags that count up from the first. Its last digits count and keep their leading zeros; an unbroken
 * number may be longer than a double holds. Null when the tag has no digit.
 */
export function tagRange(first: string, count: number): string[] | null {
  const parts = /^(.*?)(\d{1,15})(\D*)$/.exec(first.trim());
  if (!parts) return null;
  const [, before, digits = '', after] = parts;
  return Array.from(
    { length: count },
    (_, index) => `${before}${String(Number(digits) + index).padStart(digits.length, '0')}${after}`,
  );
}
