import { PNG } from 'pngjs';

const MAX_PIXEL_COUNT = 4_000_000;
const MIN_INK_PIXEL_COUNT = 50;
// Positions in the IHDR chunk, which starts every PNG.
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const INTERLACE_OFFSET = 28;

function decodeImage(content) {
  try {
    // pngjs inflates an interlaced image without a size limit, and a canvas never writes one.
    const isBounded =
      content.readUInt32BE(WIDTH_OFFSET) * content.readUInt32BE(HEIGHT_OFFSET) <= MAX_PIXEL_COUNT &&
      content[INTERLACE_OFFSET] === 0;
    return isBounded ? PNG.sync.read(content) : null;
  } catch {
    return null;
  }
}

function measureInk({ data, width, height }) {
  const ink = { pixelCount: 0, left: width, right: 0, top: height, bottom: 0 };
  for (let index = 0; index < width * height; index += 1) {
    const isDark = data[index * 4 + 1] < 200;
    const isVisible = data[index * 4 + 3] > 0;
    if (isDark && isVisible) {
      const column = index % width;
      const row = Math.floor(index / width);
      ink.pixelCount += 1;
      ink.left = Math.min(ink.left, column);
      ink.right = Math.max(ink.right, column);
      ink.top = Math.min(ink.top, row);
      ink.bottom = row;
    }
  }
  return ink;
}

/** Returns the PNG cropped to its strokes, or null if it is blank, damaged or oversized. */
export function cropSignature(content) {
  const image = decodeImage(Buffer.from(content));
  const ink = image && measureInk(image);
  if (!ink || ink.pixelCount < MIN_INK_PIXEL_COUNT) {
    return null;
  }
  const cropped = new PNG({ width: ink.right - ink.left + 1, height: ink.bottom - ink.top + 1 });
  PNG.bitblt(image, cropped, ink.left, ink.top, cropped.width, cropped.height, 0, 0);
  return PNG.sync.write(cropped);
}
