import { postSignature } from '../api/tripsApi.js';
import { ServiceError } from '../core/errors.js';
import { createQueue } from './createQueue.js';

export async function deleteItemFile(files, item) {
  if (item.type === 'signature') await files.deleteFile(item.payload.fileName);
}

/** The queue of signature images. Each file stays on the phone for as long as its item does. */
export function createUploadQueue({ storage, clock, sessionClient, files }) {
  async function sendItem({ payload: { fileName, ...signature } }) {
    if (!(await files.hasFile(fileName))) {
      throw new ServiceError('file-missing', `Signature file '${fileName}' does not exist`, {
        isPermanent: true,
      });
    }
    await postSignature(sessionClient, { ...signature, file: await files.getFormDataPart(fileName) });
  }

  return createQueue({
    name: 'uploads',
    storage,
    clock,
    sendItem,
    onItemRemoved: (item) => deleteItemFile(files, item),
  });
}
