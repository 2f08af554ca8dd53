import { describe, expect, it } from 'vitest';

import { createIntegerSchema } from './integer-schema';

const schema = createIntegerSchema(0, 365, 'invalid');

describe('createIntegerSchema', () => {
  it.each(['14', ' 14 ', '014', '١٤', '１４'])('parses %j as 14', (text) => {
    expect(schema.parse(text)).toBe(14);
  });

  it.each(['', '-1', '366', '1.5', '1e2', 'ten', '9'.repeat(400)])('refuses case %# with the given message', (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe('invalid');
  });
});
