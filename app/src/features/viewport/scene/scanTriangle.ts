interface PixelPoint {
  x: number;
  y: number;
}

/**
 * Calls `fillSpan` for each row of the pixels whose centres lie in the triangle, clipped to
 * `width` and `height`. `endX` is exclusive. Triangles that share an edge leave no gap.
 */
export function scanTriangle(
  corners: [PixelPoint, PixelPoint, PixelPoint],
  width: number,
  height: number,
  fillSpan: (y: number, startX: number, endX: number) => void,
): void {
  const [top, middle, bottom] = [...corners].sort((first, second) => first.y - second.y);
  const endY = Math.min(height, Math.round(bottom.y));
  for (let y = Math.max(0, Math.round(top.y)); y < endY; y++) {
    const centerY = y + 0.5;
    const longEdgeX = intersectEdge(top, bottom, centerY);
    const shortEdgeX =
      centerY <= middle.y ? intersectEdge(top, middle, centerY) : intersectEdge(middle, bottom, centerY);
    const startX = Math.max(0, Math.round(Math.min(longEdgeX, shortEdgeX)));
    const endX = Math.min(width, Math.round(Math.max(longEdgeX, shortEdgeX)));
    if (startX < endX) fillSpan(y, startX, endX);
  }
}

function intersectEdge(start: PixelPoint, end: PixelPoint, y: number): number {
  return start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
}
