/**
 * Reads MapLibre's worker into memory and gives an address to start it from. A WebView may refuse
 * to start a worker from a file, and only XMLHttpRequest reads files in all of them.
 */
export const loadWorkerUrl = (address) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error(`${address} did not load`));
    request.onerror = fail;
    request.onload = () => {
      // A file has status 0.
      if (request.status >= 400) return fail();
      const script = new Blob([request.response], { type: 'text/javascript' });
      // The ending tells MapLibre that this is a classic script and not a module.
      resolve(`${URL.createObjectURL(script)}#.cjs`);
    };
    request.open('GET', address);
    request.responseType = 'arraybuffer';
    request.send();
  });
