import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createVerifyCode, formatVerifyCode, normalizeVerifyCode, VERIFY_CODE_LENGTH } from './verify-code';

const codeArbitrary = fc
  .uint8Array({ minLength: VERIFY_CODE_LENGTH, maxLength: VERIFY_CODE_LENGTH })
  .map(createVerifyCode);

describe('createVerifyCode', () => {
  test('returns 12 characters without confusable letters', () => {
    fc.assert(fc.property(codeArbitrary, (code) => /^[\dA-HJKMNP-TV-Z]{12}$/.test(code)));
  });

  test('maps the same number of byte values to each character', () => {
    const characters = [...createVerifyCode(Uint8Array.from({ length: 256 }, (_, index) => index))];
    const counts = [...new Set(characters)].map((value) => characters.filter((other) => other === value).length);
    expect(counts).toEqual(Array(32).fill(8));
  });
});

describe('normalizeVerifyCode', () => {
  test.each([
    ['lower case', '7k0m1qx9ab23'],
    ['spaces', '  7K0M 1QX9\tAB23\n'],
    ['dashes', '7K0M-1QX9–AB23'],
    ['the letters O and I', '7KOMIQX9AB23'],
    ['the letters o and l', '7KoMlQX9AB23'],
    ['full-width characters', '７Ｋ０Ｍ１ＱＸ９ＡＢ２３'],
    ['Arabic-Indic digits', '٧K٠M١QX٩AB٢٣'],
    ['invisible characters', '\u200e7K0M\u200b1QX9AB23'],
  ])('accepts a code typed with %s', (_description, text) => {
    expect(normalizeVerifyCode(text)).toBe('7K0M1QX9AB23');
  });

  test.each(['', '7K0M1QX9AB2', '7K0M1QX9AB234', '7K0M1QX9AB2É', 'https://example.test/menu'])('rejects %j', (text) => {
    expect(normalizeVerifyCode(text)).toBeNull();
  });

  test('restores any generated code from its printed form', () => {
    fc.assert(fc.property(codeArbitrary, (code) => normalizeVerifyCode(formatVerifyCode(code)) === code));
  });
});

test('formatVerifyCode groups the characters in fours', () => {
  expect(formatVerifyCode('7K0M1QX9AB23')).toBe('7K0M 1QX9 AB23');
});
