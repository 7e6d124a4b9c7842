import { createFakeServices } from '../../test/createFakeServices';
import { createEncryptedStorage } from './encryptedStorage';

function setUpStorage() {
  const services = createFakeServices();
  const openStorage = (userId = 'asha') => createEncryptedStorage(services, userId);
  return { services, openStorage, entries: services.keyValueStorage.items };
}

it('reads back a value with non-ASCII text after a restart', async () => {
  const { openStorage } = setUpStorage();
  await openStorage().writeValue('note.1', { gateName: 'Süd-Tor 北门' });

  expect(await openStorage().readValues('note.')).toEqual([{ gateName: 'Süd-Tor 北门' }]);
});

it('creates one key when the first writes are concurrent', async () => {
  const { openStorage } = setUpStorage();
  const storage = openStorage();

  await Promise.all([storage.writeValue('note.1', 1), storage.writeValue('note.2', 2)]);

  expect(await openStorage().readValues('note.')).toEqual([1, 2]);
});

it('does not decrypt an entry that was copied to another user', async () => {
  const { openStorage, entries } = setUpStorage();
  await openStorage('asha').writeValue('note.1', 'private');

  entries.set('encrypted.omar.note.1', entries.get('encrypted.asha.note.1')!);

  expect(await openStorage('omar').readValues('note.')).toEqual([]);
});

it('reads the intact entries beside a corrupt one', async () => {
  const { openStorage, entries } = setUpStorage();
  entries.set('encrypted.asha.note.1', 'truncated');
  await openStorage().writeValue('note.2', 'intact');

  expect(await openStorage().readValues('note.')).toEqual(['intact']);
});

it('keeps the key when reading it fails', async () => {
  const { services, openStorage } = setUpStorage();
  await openStorage().writeValue('note.1', 'first');

  services.secureStorage.readError = new Error('keychain is locked');
  await expect(openStorage().writeValue('note.2', 'second')).rejects.toThrow('keychain is locked');
  services.secureStorage.readError = null;

  expect(await openStorage().readValues('note.')).toEqual(['first']);
});

it('removes a value whose write is still in progress', async () => {
  const { openStorage, entries } = setUpStorage();
  const storage = openStorage();

  await Promise.all([storage.writeValue('note.1', 1), storage.removeValues('note.')]);

  expect(entries.size).toBe(0);
});
