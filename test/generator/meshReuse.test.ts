import { clearGeometryCaches } from '@label-designer/generator/geometry/geometryCache';
import { expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';

async function buildMeshes(templateId, overrides) {
  const { pieces } = await buildValidModel(templateId, overrides);
  return pieces.flatMap(({ parts }) => parts.map(({ mesh }) => mesh));
}

test.each(['nameplate', 'brick-display-plaque'])(
  'a new digit on %s keeps the mesh of its base',
  async (templateId) => {
    const [baseMesh] = await buildMeshes(templateId, { text: 'Set 18' });

    const [nextBaseMesh] = await buildMeshes(templateId, { text: 'Set 19' });

    expect(nextBaseMesh).toBe(baseMesh);
  },
);

test.each([
  { text: 'Desk 5' },
  { reliefMm: 2 },
  { textOffsetXMm: 1 },
  { embossMode: 'engraved' },
  { holeDiameterMm: 3 },
])('the edit %o gives the meshes of a cold build', async (patch) => {
  clearGeometryCaches();
  const expectedMeshes = await buildMeshes('nameplate', patch);
  await buildMeshes('nameplate', {});

  expect(await buildMeshes('nameplate', patch)).toEqual(expectedMeshes);
});
