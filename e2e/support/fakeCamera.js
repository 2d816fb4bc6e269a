import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [960, 720];
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

export const qrImage = (text) => QRCode.toBuffer(text, { width: 360, margin: 8 });

/** Writes an image as the one-frame video that Chromium plays when the camera next opens. */
export async function writeCameraVideo(file, image) {
  const brightness = await sharp(image)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, Buffer.concat([Buffer.from(header), brightness, NO_COLOUR]));
}
