import { create as createAxios } from 'axios';

/** Has Metro build the preview's bundle now, so that the first page load does not wait for it. */
export async function buildPreviewBundle(previewUrl) {
  const metro = createAxios({ baseURL: previewUrl, proxy: false });
  const { data: html } = await metro.get('/');
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  // Metro prints a build error itself, and builds again when the file is saved.
  await metro.get(bundlePath.replaceAll('&amp;', '&'), { validateStatus: null });
}
