import { File, Paths } from 'expo-file-system';
import { devicePhotoStore as store } from './photo-store';

test('a kept photo outlasts the cache folder, until it is erased', async () => {
  const taken = new File(Paths.cache, 'taken.jpg');
  taken.create();
  taken.write('pixels');
  await store.keep('receipt', taken.uri);
  taken.delete();

  expect(await new File(await store.uriOf('receipt')).text()).toBe('pixels');
  expect(await store.formOf('receipt')).toBeInstanceOf(FormData);
  await store.erase('receipt');
  expect(await store.formOf('receipt')).toBeNull();
});
