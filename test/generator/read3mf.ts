import createLib3mf from '@3mfconsortium/lib3mf';

const lib3mf = await createLib3mf();
const FILE_PATH = '/input.3mf';
const UNIT_NAMES = new Map([
  [lib3mf.eModelUnit.MilliMeter, 'mm'],
  [lib3mf.eModelUnit.CentiMeter, 'cm'],
  [lib3mf.eModelUnit.Inch, 'inch'],
]);

/** The objects of the current read. WebAssembly memory is not garbage collected. */
const handles = [];

function trackHandle(handle) {
  handles.push(handle);
  return handle;
}

/**
 * Reads a 3MF file with lib3mf in strict mode, and throws on any error or warning. Each build item
 * gives one object, whose parts are its components or its own mesh, in the file's unit.
 */
export function read3mf(bytes) {
  try {
    return readPackage(bytes);
  } finally {
    for (const handle of handles.splice(0).reverse()) handle.delete();
  }
}

function readPackage(bytes) {
  const model = trackHandle(trackHandle(new lib3mf.CWrapper()).CreateModel());
  const reader = trackHandle(model.QueryReader('3mf'));
  reader.SetStrictModeActive(true);
  lib3mf.FS.writeFile(FILE_PATH, bytes);
  reader.ReadFromFile(FILE_PATH);
  if (reader.GetWarningCount() > 0)
    throw new Error(`lib3mf warning: ${JSON.stringify(reader.GetWarning(0))}`);

  const objects = [];
  for (const items = trackHandle(model.GetBuildItems()); items.MoveNext();) {
    const object = trackHandle(trackHandle(items.GetCurrent()).GetObjectResource());
    const parts = listMeshIds(model, object).map((id) =>
      readPart(model, trackHandle(model.GetMeshObjectByID(id))),
    );
    objects.push({ name: object.GetName(), parts });
  }
  return {
    objects,
    unit: UNIT_NAMES.get(model.GetUnit()),
    hasThumbnail: model.HasPackageThumbnailAttachment(),
  };
}

function listMeshIds(model, object) {
  if (object.IsMeshObject()) return [object.GetResourceID()];
  const parent = trackHandle(model.GetComponentsObjectByID(object.GetResourceID()));
  return Array.from({ length: parent.GetComponentCount() }, (_, index) =>
    trackHandle(parent.GetComponent(index)).GetObjectResourceID(),
  );
}

function readPart(model, meshObject) {
  return {
    name: meshObject.GetName(),
    color: readColor(model, meshObject),
    mesh: readMesh(meshObject),
    // lib3mf loads an open mesh without a warning.
    isManifold: meshObject.IsManifoldAndOriented(),
  };
}

function readColor(model, meshObject) {
  const property = meshObject.GetObjectLevelProperty();
  if (!property.return) return null;
  const color = trackHandle(
    trackHandle(model.GetColorGroupByID(property.UniqueResourceID)).GetColor(property.PropertyID),
  );
  return `#${Buffer.from([color.get_Red(), color.get_Green(), color.get_Blue()]).toString('hex').toUpperCase()}`;
}

function readMesh(meshObject) {
  const positions = new Float32Array(3 * meshObject.GetVertexCount());
  for (let index = 0; 3 * index < positions.length; index++) {
    const vertex = trackHandle(meshObject.GetVertex(index));
    positions.set(
      [vertex.get_Coordinates0(), vertex.get_Coordinates1(), vertex.get_Coordinates2()],
      3 * index,
    );
  }
  const indices = new Uint32Array(3 * meshObject.GetTriangleCount());
  for (let index = 0; 3 * index < indices.length; index++) {
    const triangle = trackHandle(meshObject.GetTriangle(index));
    indices.set([triangle.get_Indices0(), triangle.get_Indices1(), triangle.get_Indices2()], 3 * index);
  }
  return { positions, indices };
}
