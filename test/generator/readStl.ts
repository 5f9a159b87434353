import { STLLoader } from 'three/addons/loaders/STLLoader.js';

/** Reads an STL file with three's loader, and welds vertices that have exactly the same position. */
export function readStl(bytes) {
  const corners = new STLLoader().parse(new Uint8Array(bytes).buffer).getAttribute('position');
  const indicesByPosition = new Map();
  const positions = [];
  const indices = new Uint32Array(corners.count).map((_, corner) => {
    const position = [corners.getX(corner), corners.getY(corner), corners.getZ(corner)];
    const key = position.join();
    if (!indicesByPosition.has(key)) {
      indicesByPosition.set(key, indicesByPosition.size);
      positions.push(...position);
    }
    return indicesByPosition.get(key);
  });
  return { positions: new Float32Array(positions), indices };
}
