import { describe, expect, it } from 'vitest';

import { createUniqueNameSchema } from './unique-name-schema';

const PLATFORMS = [{ name: 'Uber' }, { name: 'Lyft' }];

describe('createUniqueNameSchema', () => {
  it.each(['uber ', ' UBER', 'Ｕｂｅｒ'])('refuses %j when Uber exists', (name) => {
    expect(createUniqueNameSchema(PLATFORMS).safeParse(name).error?.issues[0]?.message).toBe('You already have Uber.');
  });

  it('refuses a rename to the name of another item', () => {
    expect(createUniqueNameSchema(PLATFORMS, 'Lyft').safeParse('uber').success).toBe(false);
  });

  it('accepts a change of letter case in the current name', () => {
    expect(createUniqueNameSchema(PLATFORMS, 'Uber').parse('UBER ')).toBe('UBER');
  });
});
