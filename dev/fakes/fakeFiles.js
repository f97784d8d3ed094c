/** A valid PNG of one pixel. */
export const SAMPLE_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

function decodeDataUri(dataUri) {
  const [, base64Content] = dataUri.split(',');
  return Uint8Array.from(atob(base64Content), (character) => character.charCodeAt(0));
}

/** Fakes the document directory. `entries` maps each file name to its source, a base64 data URI. */
export function createFakeFiles(entries = new Map()) {
  return {
    async saveFile(sourceUri, fileName) {
      entries.set(fileName, sourceUri);
    },
    hasFile: async (fileName) => entries.has(fileName),
    async getFormDataPart(fileName) {
      return new File([decodeDataUri(entries.get(fileName))], fileName, { type: 'image/png' });
    },
    async deleteFile(fileName) {
      entries.delete(fileName);
    },

    // Controls
    entries,
  };
}
