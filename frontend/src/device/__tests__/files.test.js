import { File, Paths } from 'expo-file-system';

import { deleteFile, getFormDataPart, hasFile, saveFile } from '../files.js';

async function saveCapture(fileName) {
  const capture = new File(Paths.cache, 'capture.png');
  await capture.write('image content');
  await saveFile(capture.uri, fileName);
  return capture;
}

test('keeps a saved file in the document directory after its source is purged', async () => {
  const capture = await saveCapture('kept.png');

  capture.delete();

  expect(await new File(Paths.document, 'kept.png').text()).toBe('image content');
});

test('saves again under the same name, as a retry does', async () => {
  const capture = await saveCapture('retried.png');

  await saveFile(capture.uri, 'retried.png');

  expect(await hasFile('retried.png')).toBe(true);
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
