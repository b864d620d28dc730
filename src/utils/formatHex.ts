/** Returns two lower-case digits for each of `bytes`. */
export function formatHex(bytes: ArrayLike<number>, separator = ''): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(separator);
}
