import { ShaderMaterial, Vector2, type Texture } from 'three';
import {
  computeShadeRange,
  FULL_LIGHT_COSINE,
  FULL_SHADE_COSINE,
  LIGHT_DIRECTION,
  parseSrgbColor,
} from './lighting';

// These shaders write sRGB values unchanged, so a lit face has exactly its filament's colour.

const PART_VERTEX_SHADER = `
  uniform vec3 lightDirection;
  uniform vec2 cosineRange;
  varying float light;
  varying float printZ;
  void main() {
    float cosine = dot(normalize(normalMatrix * normal), lightDirection);
    light = (cosine - cosineRange.x) / (cosineRange.y - cosineRange.x);
    printZ = position.z;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const PART_FRAGMENT_SHADER = `
  uniform vec3 litColor;
  uniform vec3 shadedColor;
  uniform vec2 zRange;
  varying float light;
  varying float printZ;
  void main() {
    if (printZ < zRange.x || printZ >= zRange.y) discard;
    gl_FragColor = vec4(mix(shadedColor, litColor, clamp(light, 0.0, 1.0)), 1.0);
  }`;

const GROUND_VERTEX_SHADER = `
  varying vec2 planeUv;
  varying vec2 groundMm;
  void main() {
    planeUv = uv;
    groundMm = (modelMatrix * vec4(position, 1.0)).xy;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const GRID_FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform float opacity;
  uniform float edgeFade;
  uniform float lineWidthPixels;
  varying vec2 planeUv;
  varying vec2 groundMm;
  const float CELL_SIZE_MM = 10.0;
  void main() {
    vec2 cell = groundMm / CELL_SIZE_MM;
    vec2 pixelsToLine = abs(fract(cell - 0.5) - 0.5) / fwidth(cell);
    float line = 1.0 - min(min(pixelsToLine.x, pixelsToLine.y) / lineWidthPixels, 1.0);
    float fade = 1.0 - edgeFade * smoothstep(0.12, 0.5, length(planeUv - 0.5));
    gl_FragColor = vec4(color, opacity * line * fade);
  }`;

const SHADOW_FRAGMENT_SHADER = `
  uniform sampler2D coverage;
  uniform float opacity;
  varying vec2 planeUv;
  void main() {
    gl_FragColor = vec4(0.0, 0.0, 0.0, opacity * texture2D(coverage, planeUv).r);
  }`;

const FLAT_FRAGMENT_SHADER = `
  uniform vec3 color;
  uniform float opacity;
  void main() {
    gl_FragColor = vec4(color, opacity);
  }`;

const GRID_OPACITY = 0.11;

/** Beyond the height of any model. */
export const UNBOUNDED_Z_MM = 1000;

function createMaterial(vertexShader: string, fragmentShader: string, values: Record<string, unknown>) {
  const uniforms = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
  return new ShaderMaterial({ vertexShader, fragmentShader, uniforms });
}

/** Layers on the ground write no depth, so they cannot flicker against each other in a 16-bit depth buffer. */
function createLayerMaterial(fragmentShader: string, values: Record<string, unknown>) {
  const material = createMaterial(GROUND_VERTEX_SHADER, fragmentShader, values);
  material.setValues({ transparent: true, depthWrite: false });
  return material;
}

/** Draws the part of a mesh whose print height is from `minZMm` to below `maxZMm`. */
export function createPartMaterial(color: string, minZMm = -UNBOUNDED_Z_MM, maxZMm = UNBOUNDED_Z_MM) {
  const { lit, shaded } = computeShadeRange(color);
  return createMaterial(PART_VERTEX_SHADER, PART_FRAGMENT_SHADER, {
    lightDirection: LIGHT_DIRECTION,
    cosineRange: new Vector2(FULL_SHADE_COSINE, FULL_LIGHT_COSINE),
    litColor: lit,
    shadedColor: shaded,
    zRange: new Vector2(minZMm, maxZMm),
  });
}

export function createGridMaterial(color: string, lineWidthPixels: number, fadesAtEdge: boolean) {
  return createLayerMaterial(GRID_FRAGMENT_SHADER, {
    color: parseSrgbColor(color),
    opacity: GRID_OPACITY,
    lineWidthPixels,
    edgeFade: Number(fadesAtEdge),
  });
}

export function createShadowMaterial(coverage: Texture, opacity: number) {
  return createLayerMaterial(SHADOW_FRAGMENT_SHADER, { coverage, opacity });
}

export function createFlatMaterial(color: string, opacity = 1) {
  return createLayerMaterial(FLAT_FRAGMENT_SHADER, { color: parseSrgbColor(color), opacity });
}
