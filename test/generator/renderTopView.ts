const BACKGROUND_GRAY = 128;

function readCorners({ positions, indices }, triangleIndex, pixelsPerMm) {
  return [0, 1, 2].map((corner) => {
    const offset = 3 * indices[3 * triangleIndex + corner];
    return {
      x: positions[offset] * pixelsPerMm,
      y: positions[offset + 1] * pixelsPerMm,
      z: positions[offset + 2],
    };
  });
}

function isLeftOfEdge(start, end, x, y) {
  return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x) >= 0;
}

/** Returns the RGBA image that a camera above a 256 mm bed sees of the coloured `parts`, with +y at its top. */
export function renderTopView(parts, pixelsPerMm) {
  const size = 256 * pixelsPerMm;
  const pixels = new Uint8ClampedArray(4 * size * size).fill(BACKGROUND_GRAY);
  const heights = new Float32Array(size * size);
  for (const { mesh, color } of parts) {
    const rgb = Buffer.from(color.slice(1), 'hex');
    for (let triangleIndex = 0; 3 * triangleIndex < mesh.indices.length; triangleIndex++) {
      const [a, b, c] = readCorners(mesh, triangleIndex, pixelsPerMm);
      if (a.z !== b.z || a.z !== c.z) continue;
      for (let y = Math.ceil(Math.min(a.y, b.y, c.y)); y <= Math.max(a.y, b.y, c.y); y++) {
        for (let x = Math.ceil(Math.min(a.x, b.x, c.x)); x <= Math.max(a.x, b.x, c.x); x++) {
          const pixelIndex = (size - 1 - y) * size + x;
          const isInside = isLeftOfEdge(a, b, x, y) && isLeftOfEdge(b, c, x, y) && isLeftOfEdge(c, a, x, y);
          if (!isInside || a.z <= heights[pixelIndex]) continue;
          heights[pixelIndex] = a.z;
          pixels.set(rgb, 4 * pixelIndex);
        }
      }
    }
  }
  return { pixels, size };
}
