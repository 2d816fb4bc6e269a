import { addProtocol } from 'maplibre-gl';
import { isServedFileByFile } from '../../device/site';

async function bytesAt(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} did not load`);
  return response.arrayBuffer();
}

/**
 * Gives addresses for a set of images, such that a site's server cannot tell which one was wanted:
 * the first need fetches them all, in one order. Once the site is kept on the device, none is fetched.
 * @param {Record<string, string>} urls by name
 */
export function askedTogether(scheme, urls) {
  if (!isServedFileByFile()) return urls;
  const all = Object.values(urls);
  const prefix = `${scheme}://`;
  let fetching = null;

  async function read(url) {
    if (!isServedFileByFile()) return bytesAt(url);
    fetching ??= Promise.all(all.map(bytesAt)).catch((error) => {
      fetching = null;
      throw error;
    });
    return (await fetching)[all.indexOf(url)];
  }

  addProtocol(scheme, async ({ url }) => ({ data: await read(url.slice(prefix.length)) }));
  return Object.fromEntries(Object.entries(urls).map(([name, url]) => [name, prefix + url]));
}
