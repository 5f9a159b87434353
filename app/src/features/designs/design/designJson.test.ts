import { getTemplate } from '@label-designer/generator/design/templates';
import { describe, expect, it } from 'vitest';
import fullDesign from '../../../../../test/fixtures/v1/design.json';
import minimalDesign from '../../../../../test/fixtures/v1/minimalDesign.json';
import { DESIGN_SCHEMA_VERSION } from './design';
import { parseDesign, serializeDesign } from './designJson';
import { DESIGN_MIGRATIONS, migrateDesign } from './migrateDesign';

const LOCATION = { id: fullDesign.id, ownerId: fullDesign.ownerId };

function parseObject(document) {
  return parseDesign(JSON.stringify(document), LOCATION);
}

describe('parseDesign', () => {
  it('reads every field of a version 1 design', () => {
    expect(parseObject(fullDesign).design).toMatchObject({
      ...fullDesign,
      schemaVersion: DESIGN_SCHEMA_VERSION,
    });
  });

  it('takes missing parameters from the template', () => {
    const expectedParams = { ...getTemplate('nameplate').defaults, ...minimalDesign.params };
    expect(parseObject(minimalDesign).design.params).toEqual(expectedParams);
  });

  it('takes the id and the owner from the key, not from the body', () => {
    expect(parseObject({ ...minimalDesign, ownerId: 'someone-else' }).design).toMatchObject(LOCATION);
  });

  it('converts timestamps to UTC, so that they sort as strings', () => {
    const { design } = parseObject({ ...minimalDesign, updatedAt: '2026-05-02T12:14:00+02:00' });
    expect(design.updatedAt).toBe('2026-05-02T10:14:00.000Z');
  });

  it.each([
    ['a later schema version', { schemaVersion: DESIGN_SCHEMA_VERSION + 1, params: 'another structure' }],
    ['a template that this release lacks', { templateId: 'hologram' }],
  ])('reports %s as newer, with its name', (_, patch) => {
    expect(parseObject({ ...minimalDesign, ...patch })).toEqual({
      ok: false,
      cause: 'newer',
      name: 'Desk sign',
    });
  });

  it.each([
    ['an empty file', ''],
    ['truncated JSON', JSON.stringify(minimalDesign).slice(0, 80)],
    ['null', 'null'],
    ['a width that is text', JSON.stringify({ ...minimalDesign, params: { widthMm: 'wide' } })],
    ['an invalid date', JSON.stringify({ ...minimalDesign, updatedAt: 'soon' })],
    [
      'an export id that is a path',
      JSON.stringify({ ...fullDesign, exports: [{ ...fullDesign.exports[0], id: '../a' }] }),
    ],
  ])('reports %s as corrupt', (_, json) => {
    expect(parseDesign(json, LOCATION)).toMatchObject({ ok: false, cause: 'corrupt' });
  });
});

describe('serializeDesign', () => {
  it('keeps fields that this release does not know', () => {
    const unknownFields = { tags: ['office'], params: { ...fullDesign.params, bevelMm: 1 } };
    const { design } = parseObject({ ...fullDesign, ...unknownFields });
    expect(JSON.parse(serializeDesign(design))).toMatchObject(unknownFields);
  });

  it('omits a stored syncState, which belongs to a device', () => {
    const { design } = parseObject({ ...fullDesign, syncState: 'local' });
    expect(JSON.parse(serializeDesign(design))).not.toHaveProperty('syncState');
  });

  it('does not depend on the order of keys', () => {
    const { design } = parseObject(fullDesign);
    const reversedDesign = Object.fromEntries(Object.entries(design).reverse());
    expect(serializeDesign(reversedDesign)).toBe(serializeDesign(design));
  });
});

describe('migrateDesign', () => {
  it('has a migration for each earlier schema version', () => {
    expect(DESIGN_MIGRATIONS).toHaveLength(DESIGN_SCHEMA_VERSION - 1);
  });

  it('applies the migrations from the version of the document on, in order', () => {
    const migrations = ['1to2', '2to3', '3to4'].map((step) => (document) => ({
      steps: [...document.steps, step],
    }));
    expect(migrateDesign({ schemaVersion: 2, steps: [] }, migrations)).toEqual({
      schemaVersion: 4,
      steps: ['2to3', '3to4'],
    });
  });
});
