import { normalizeNumberText } from '../input/decimal';

export const VERIFY_CODE_LENGTH = 12;

// Crockford's Base32 omits I, L, O and U. Its size divides 256, so random bytes map to it without bias.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_PATTERN = new RegExp(`^[A-Z\\d]{${VERIFY_CODE_LENGTH}}$`);
// Whitespace, punctuation, the minus sign and invisible format characters.
const SEPARATORS = /[\s\p{P}\u2212\p{Cf}]/gu;

/** Each letter is read as the digit at the same index. */
export const CONFUSABLE_CHARACTERS = { letters: 'OIL', digits: '011' } as const;

/** `randomBytes` holds `VERIFY_CODE_LENGTH` bytes from a cryptographic generator. */
export function createVerifyCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Returns the canonical form of a typed or scanned code, or null when `text` cannot be a code. */
export function normalizeVerifyCode(text: string): string | null {
  const code = normalizeNumberText(text).replace(SEPARATORS, '').toUpperCase();
  if (!CODE_PATTERN.test(code)) return null;
  const { letters, digits } = CONFUSABLE_CHARACTERS;
  return Array.from(code, (character) => digits[letters.indexOf(character)] ?? character).join('');
}

/** Formats a code in groups of four characters. */
export function formatVerifyCode(code: string): string {
  return code.replace(/.{4}(?!$)/g, '$& ');
}
