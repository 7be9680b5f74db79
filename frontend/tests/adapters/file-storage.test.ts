import { File, Paths } from 'expo-file-system';
import { createDeviceFileStorage } from '@/services/device/file-storage.service';

const files = createDeviceFileStorage();

test('a file is written to the document directory', async () => {
  await files.writeFile('written.json', '{}');
  expect(new File(Paths.document, 'written.json').exists).toBe(true);
});

test('text reads back unchanged', async () => {
  await files.writeFile('note.json', 'Forlì 🚧');
  expect(await files.readFile('note.json')).toBe('Forlì 🚧');
});

test('a deleted file reads as null', async () => {
  await files.writeFile('deleted.json', '{}');
  await files.deleteFile('deleted.json');
  expect(await files.readFile('deleted.json')).toBeNull();
});

test('deleting a missing file resolves', async () => {
  await expect(files.deleteFile('missing.json')).resolves.toBeUndefined();
});
