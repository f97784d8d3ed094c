import { File, Paths } from 'expo-file-system';

// iOS moves the document directory when the app is updated, so callers keep only relative names.
function getDocumentFile(fileName) {
  return new File(Paths.document, fileName);
}

export async function saveFile(sourceUri, fileName) {
  await new File(sourceUri).copy(getDocumentFile(fileName), { overwrite: true });
}

export async function hasFile(fileName) {
  return getDocumentFile(fileName).exists;
}

/**
 * Returns the value for `FormData.append`. axios uploads through React Native's XMLHttpRequest, which
 * reads only a part's own properties. Those of a `File` are inherited, so it would be sent without content.
 */
export async function getFormDataPart(fileName) {
  const { uri, type } = getDocumentFile(fileName);
  return { uri, type, name: fileName };
}

export async function deleteFile(fileName) {
  const file = getDocumentFile(fileName);
  if (file.exists) {
    file.delete();
  }
}
