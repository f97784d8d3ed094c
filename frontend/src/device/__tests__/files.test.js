import { File, Paths } from 'expo-file-system';

import { deleteFile, getFormDataPart, hasFile, saveFile } from '../files.js';

async function saveCapture(fileName) {
  const capture = new File(Paths.cache, 'capture.png');
  await capture.write('image content');
  await saveFile(capture.uri, fileName);
  return capture;
}

test('saves a file in the document directory', async () => {
  await saveCapture('kept.png');

  expect(await new File(Paths.document, 'kept.png').text()).toBe('image content');
});

test('removes the source of a saved file', async () => {
  const capture = await saveCapture('moved.png');

  expect(capture.exists).toBe(false);
});

test('describes an upload by own properties, which are all that React Native sends', async () => {
  await saveCapture('upload.png');

  expect({ ...(await getFormDataPart('upload.png')) }).toEqual({
    uri: new File(Paths.document, 'upload.png').uri,
    name: 'upload.png',
    type: 'image/png',
  });
});

test('deletes a saved file', async () => {
  await saveCapture('deleted.png');

  await deleteFile('deleted.png');

  expect(await hasFile('deleted.png')).toBe(false);
});

test('succeeds in deleting a missing file', async () => {
  await expect(deleteFile('missing.png')).resolves.toBeUndefined();
});
