import { NativeModulesProxy } from 'expo-modules-core';
import { File, Paths } from 'expo-file-system';
import { deviceFilePicker } from './deviceFilePicker';

const { getDocumentAsync } = NativeModulesProxy.ExpoDocumentPicker;

function chooseFile(bytes: number[]) {
  const cachedCopy = new File(Paths.cache, 'names.csv');
  cachedCopy.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });
  return cachedCopy;
}

test('a chosen file gives its bytes', async () => {
  chooseFile([65, 66]);
  const pickedFile = await deviceFilePicker.pickFile();
  expect(Array.from(await pickedFile.readBytes())).toEqual([65, 66]);
});

test("reading a chosen file deletes the picker's copy of it", async () => {
  const cachedCopy = chooseFile([65, 66]);
  const pickedFile = await deviceFilePicker.pickFile();

  await pickedFile.readBytes();

  expect(cachedCopy.exists).toBe(false);
});
