import { File, Paths } from 'expo-file-system';

// iOS moves the document directory when the app is updated, so callers keep only relative names.
function getDocumentFile(fileName) {
  return new File(Paths.document, fileName);
}

/** Moves the file at `sourceUri`, so that no copy of a signature stays on the phone after its upload. */
export async function saveFile(sourceUri, fileName) {
  await new File(sourceUri).move(getDocumentFile(fileName));
}

export async function hasFile(fileName) {
  return getDocumentFile(fileName).exists;
}

/**
 * Returns a saved PNG as a `FormData` value. axios uploads through React Native's XMLHttpRequest, which
 * reads only a part's own properties. Those of a `File` are inherited, so it would be sent without content.
 */
export async function getFormDataPart(fileName) {
  return { uri: getDocumentFile(fileName).uri, name: fileName, type: 'image/png' };
}

export async function deleteFile(fileName) {
  const file = getDocumentFile(fileName);
  if (file.exists) {
    file.delete();
  }
}
