/** Returns `model` with a gap in the surface of its text part, which no valid design produces. */
export function removeTextTriangle(model) {
  const [label] = model.pieces;
  const parts = label.parts.map((part) =>
    part.name === 'text' ? { ...part, mesh: { ...part.mesh, indices: part.mesh.indices.slice(3) } } : part,
  );
  return { ...model, pieces: [{ ...label, parts }] };
}
