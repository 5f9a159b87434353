import { NativeModulesProxy } from 'expo-modules-core';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceFileDelivery } from './deviceFileDelivery';

// Both libraries run on their own published mocks of their native modules.
const { shareAsync } = NativeModulesProxy.ExpoSharing;
const FILE = { name: 'Anna.stl', extension: 'stl', bytes: new Uint8Array([1, 2, 3]) };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => jest.restoreAllMocks());

test('only Android offers the save picker', () => {
  expect(deviceFileDelivery.targets.includes('save')).toBe(Platform.OS === 'android');
});

test('sharing opens the share sheet on the file, with its type', async () => {
  await deviceFileDelivery.deliverFile(FILE, 'share');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/Anna\.stl$/),
    expect.objectContaining({ mimeType: 'model/stl', UTI: 'public.standard-tesselated-geometry-format' }),
  );
});

test('a second export of the same name replaces the first', async () => {
  await deviceFileDelivery.deliverFile(FILE, 'share');

  await deviceFileDelivery.deliverFile({ ...FILE, bytes: new Uint8Array([4]) }, 'share');

  expect(Array.from(getSharedFile().bytesSync())).toEqual([4]);
});

test('clearing the cache deletes shared files', async () => {
  await deviceFileDelivery.deliverFile(FILE, 'share');

  deviceFileDelivery.clearCache();

  expect(getSharedFile().exists).toBe(false);
});

test('saving writes the file into the picked directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

  await deviceFileDelivery.deliverFile(FILE, 'save');

  expect(Array.from(new File(Paths.document, FILE.name).bytesSync())).toEqual([1, 2, 3]);
});

test('closing the picker cancels the delivery', async () => {
  const cancellation = Object.assign(new Error('The file picker was cancelled'), {
    code: 'ERR_PICKER_CANCELLED',
  });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(cancellation);

  expect(await deviceFileDelivery.deliverFile(FILE, 'save')).toBe('cancelled');
});
