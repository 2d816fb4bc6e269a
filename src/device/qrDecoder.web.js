import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the browser's decoder at our own copy. Left alone, it would come from a CDN. */
export function prepareQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
