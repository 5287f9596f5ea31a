import '../../../test/nativeModules';

import { NativeModules } from 'react-native';

import { createKeyValueStorage } from '../keyValueStorage';

const { setValues } = NativeModules.RNAsyncStorage;
const storage = createKeyValueStorage();

test('writes a batch in one native call to the named database', async () => {
  await storage.multiSet({ first: '1', second: '2' });

  expect(setValues.mock.calls).toEqual([
    [
      'pulsemark',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

test('reads an absent key as null', async () => {
  await storage.set('present', '1');

  expect(await storage.multiGet(['present', 'absent'])).toEqual({
    present: '1',
    absent: null,
  });
});

test('does not list removed keys', async () => {
  await storage.multiSet({ first: '1', second: '2', third: '3' });

  await storage.remove('first');
  await storage.multiRemove(['second']);

  expect(await storage.getAllKeys()).toEqual(['third']);
});

test('rejects when the native write fails', async () => {
  setValues.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(storage.set('key', '1')).rejects.toThrow('SQLITE_FULL');
});
