import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildTestModel } from '../../../../test/support/buildTestModel';
import { renderComponent } from '../../../../test/support/renderComponent';
import { describeModel } from './describeModel';
import { Viewport } from './Viewport';

const advanceTime = (durationMs = 2000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function createViewport(model, props = {}) {
  return <Viewport content={{ kind: 'model', model }} description={describeModel(model)} {...props} />;
}

function emitAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

function listGeometries(scene) {
  const geometries = new Set();
  scene.traverse((object) => object.geometry && geometries.add(object.geometry));
  return [...geometries];
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('an idle viewport draws no frames, also when its parent renders again', async () => {
  const model = await buildTestModel('nameplate');
  const { surface } = renderComponent(createViewport(model));
  await advanceTime();
  const { frameCount } = surface;

  screen.rerender(createViewport(model));
  await advanceTime();

  expect(frameCount).toBeGreaterThan(0);
  expect(surface.frameCount).toBe(frameCount);
});

test('a replaced model frees its GPU buffers', async () => {
  const { surface } = renderComponent(createViewport(await buildTestModel('nameplate')));
  await advanceTime();
  const liveGeometries = new Set(listGeometries(surface.scene));
  for (const geometry of liveGeometries)
    geometry.addEventListener('dispose', () => liveGeometries.delete(geometry));
  expect(liveGeometries.size).toBeGreaterThan(0);

  screen.rerender(createViewport(await buildTestModel('keychain')));
  await advanceTime();

  expect(liveGeometries.size).toBe(0);
});

test('a model that arrives in the background is drawn only on return to the foreground', async () => {
  const [firstModel, secondModel] = [await buildTestModel('nameplate'), await buildTestModel('keychain')];
  const { surface } = renderComponent(createViewport(firstModel));
  await advanceTime();

  emitAppState('background');
  screen.rerender(createViewport(secondModel));
  await advanceTime();
  expect(surface.getModel()).toBe(firstModel);

  emitAppState('active');
  await advanceTime();
  expect(surface.getModel()).toBe(secondModel);
});

test('Show Dimensions gives the size with brim under the size of the label', async () => {
  const model = await buildTestModel('nameplate', { widthMm: 80, heightMm: 25, brim: true, chamfer: false });
  renderComponent(createViewport(model, { showDimensions: true }));
  await advanceTime();
  expect(screen.getByText('80 × 25 × 4.2 mm')).toBeVisible();
  expect(screen.getByText('90 × 35 × 4.2 mm with brim')).toBeVisible();
});

test('a screen reader hears the shape, the size, the text and the mounting', async () => {
  renderComponent(createViewport(await buildTestModel('nameplate', { text: 'Desk 4' })));
  await advanceTime();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    '3D preview of a label with rounded corners, 80 by 25 by 4.2 millimetres. Raised text: Desk 4. It has screw holes.',
  );
});

test('without 3D graphics the viewport says so and still describes the model', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function FailingSurface() {
    throw new Error('No GL context');
  }
  renderComponent(createViewport(await buildTestModel('nameplate')), { RenderSurface: FailingSurface });
  await advanceTime();
  errorLog.mockRestore();

  expect(screen.getByText('3D preview unavailable on this device')).toBeVisible();
  expect(screen.getByRole('img')).toHaveAccessibleName(/Desk 4/);
});
