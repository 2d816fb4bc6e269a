import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [960, 720];
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

export const qrImage = (text) => QRCode.toBuffer(text, { width: 360, margin: 8 });

/**
 * Writes an image as the one-frame video that Chromium plays when the camera next opens. It is
 * askew, soft and grey, as a sign is to a phone held in a corridor.
 */
export async function writeCameraVideo(file, image) {
  const brightness = await sharp(image)
    .rotate(8, { background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .blur(1)
    .linear(0.5, 60)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, Buffer.concat([Buffer.from(header), brightness, NO_COLOUR]));
}
