import { describe, expect, test } from 'vitest';
import { applyEdit, getMountingDisabledReason } from './editDesign';
import { getTemplate } from './templates';

const nameplate = getTemplate('nameplate').defaults;
const brick = getTemplate('brick-label').defaults;

describe('applyEdit', () => {
  test('the brick shape brings studs and brick dimensions', () => {
    expect(applyEdit(nameplate, { shape: 'brick' })).toMatchObject({
      mounting: 'studs',
      widthMm: 79.8,
      heightMm: 23.8,
      baseThicknessMm: 3.2,
    });
  });

  test('the brick shape turns the border off', () => {
    expect(applyEdit(nameplate, { shape: 'brick' }).border).toBe(false);
  });

  test('leaving the brick shape removes the studs', () => {
    expect(applyEdit(brick, { shape: 'oval' }).mounting).toBe('none');
  });

  test('another shape keeps the mounting', () => {
    expect(applyEdit(nameplate, { shape: 'oval' }).mounting).toBe('screws');
  });

  test('a brick is at least two studs wide', () => {
    expect(applyEdit(brick, { widthMm: 10 }).widthMm).toBe(15.8);
  });

  test('an out-of-range size is kept for validation to report', () => {
    expect(applyEdit(brick, { widthMm: 500 }).widthMm).toBe(500);
  });

  test('a width turns auto-width off', () => {
    expect(applyEdit(getTemplate('keychain').defaults, { widthMm: 70 }).autoWidth).toBe(false);
  });

  test('a smaller plate reduces the corner radius', () => {
    expect(applyEdit({ ...nameplate, cornerRadiusMm: 12 }, { heightMm: 14 }).cornerRadiusMm).toBe(7);
  });

  test('the first switch to QR encodes the text', () => {
    expect(applyEdit(nameplate, { embossMode: 'qr' }).qrPayload).toBe(nameplate.text);
  });
});

describe('getMountingDisabledReason', () => {
  test('studs need a brick', () => {
    expect(getMountingDisabledReason(nameplate, 'studs')).toBe('Studs need the Brick shape');
  });

  test('a brick takes no other mounting', () => {
    expect(getMountingDisabledReason(brick, 'keyring')).toBe('A brick attaches only by its studs');
  });
});
