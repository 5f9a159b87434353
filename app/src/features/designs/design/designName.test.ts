import { describe, expect, it } from 'vitest';
import { createCopyName, getNameError, normalizeName } from './designName';

describe('getNameError', () => {
  it('refuses a name of only whitespace', () => {
    expect(getNameError(' \n\t')).toBe('Give your design a name');
  });

  it('refuses 61 characters', () => {
    expect(getNameError('a'.repeat(61))).toBe('Use 60 characters or fewer');
  });

  it('counts a joined emoji as one character', () => {
    expect(getNameError('👩‍🔧'.repeat(60))).toBeNull();
  });
});

describe('normalizeName', () => {
  it('puts the name on one trimmed line', () => {
    expect(normalizeName('  Desk\r\n4 ')).toBe('Desk 4');
  });
});

describe('createCopyName', () => {
  it('shortens a long name to 60 characters without splitting one', () => {
    expect(createCopyName('👩‍🔧'.repeat(60))).toBe(`${'👩‍🔧'.repeat(53)} (copy)`);
  });
});
