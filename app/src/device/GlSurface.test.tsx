import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { PerspectiveCamera, Scene } from 'three';
import { SurfaceErrorBoundary } from '../features/viewport/SurfaceErrorBoundary';
import { GlSurface } from './GlSurface';

/** A GL context that answers the queries of three's constructor and ignores every other call. */
function createGlStub(overrides = {}) {
  const members = {
    drawingBufferWidth: 1170,
    drawingBufferHeight: 1260,
    getParameter: () => 'OpenGL ES 3.0',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getContextAttributes: () => ({ alpha: true }),
    endFrameEXP: jest.fn(),
    ...overrides,
  };
  return new Proxy(members, { get: (target, name) => target[name] ?? (() => null) });
}

function renderSurface() {
  const [onRendererCreate, onError] = [jest.fn(), jest.fn()];
  render(
    <SurfaceErrorBoundary onError={onError}>
      <GlSurface onRendererCreate={onRendererCreate} />
    </SurfaceErrorBoundary>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 420 } } });
  return {
    onError,
    createContext: (gl) => act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate(gl)),
    drawFrame: () =>
      act(() => onRendererCreate.mock.lastCall[0].render(new Scene(), new PerspectiveCamera())),
  };
}

afterEach(() => jest.restoreAllMocks());

test('a frame is presented on the newest context only', () => {
  const [destroyedGl, recreatedGl] = [createGlStub(), createGlStub()];
  const { createContext, drawFrame } = renderSurface();
  createContext(destroyedGl);
  createContext(recreatedGl);

  drawFrame();

  expect(destroyedGl.endFrameEXP).not.toHaveBeenCalled();
  expect(recreatedGl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test('an error during a frame reaches the error boundary', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { createContext, drawFrame, onError } = renderSurface();
  createContext(
    createGlStub({
      endFrameEXP() {
        throw new Error('EXGL: endFrameEXP() failed');
      },
    }),
  );

  drawFrame();

  expect(onError).toHaveBeenCalledTimes(1);
});
