// SheetJS inflates archives without a limit and visits every cell of a hyperlink's range, so it receives a
// copy of the file without those costs. `require` is explained in parserThread.js.
import { createRequire } from 'node:module';
import { MAX_COMPRESSION_RATIO, MAX_UNPACKED_BYTES, SizeLimitError } from './limits.js';

const require = createRequire(import.meta.url);

// Other entries are images, or make SheetJS read the archive as another format.
const XML_PART_NAME = /^\/?(\[Content_Types\]\.xml|(_rels|docProps|xl)[\\/].*\.(xml|rels))$/i;
const HYPERLINK_TAG = /<(\w+:)?hyperlink /g;

const RECORD_HEADER_BYTES = 4;
const RANGE_BYTES = 8;
// The offset of the cell range in the HLink and HLinkTooltip records of [MS-XLS].
const RANGE_OFFSETS = new Map([
  [0x01b8, 0],
  [0x0800, 2],
]);

function removeHyperlinkTags(bytes) {
  const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return xml.includes('hyperlink ')
    ? Buffer.from(xml.toString('latin1').replace(HYPERLINK_TAG, '<ignored '), 'latin1')
    : xml;
}

/** Returns an uncompressed archive of the XML parts of an .xlsx file. */
export function sanitizeArchive(content) {
  const { unzipSync, zipSync } = require('fflate');
  const maxByteCount = Math.min(MAX_UNPACKED_BYTES, content.length * MAX_COMPRESSION_RATIO);
  let unpackedByteCount = 0;
  const parts = unzipSync(content, {
    filter: ({ name, size, originalSize }) => {
      if (!XML_PART_NAME.test(name)) {
        return false;
      }
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount > maxByteCount) {
        throw new SizeLimitError();
      }
      return true;
    },
  });
  for (const name of Object.keys(parts)) {
    parts[name] = removeHyperlinkTags(parts[name]);
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** Returns an .xls file in which every hyperlink covers only the first cell. */
export function sanitizeCompoundFile(content) {
  const { CFB } = require('@e965/xlsx');
  const container = CFB.read(content, { type: 'buffer' });
  const stream = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  const records = Buffer.from(stream.content);
  let offset = 0;
  while (offset + RECORD_HEADER_BYTES <= records.length) {
    const dataOffset = offset + RECORD_HEADER_BYTES;
    const rangeOffset = RANGE_OFFSETS.get(records.readUInt16LE(offset));
    if (rangeOffset !== undefined) {
      records.fill(0, dataOffset + rangeOffset, dataOffset + rangeOffset + RANGE_BYTES);
    }
    offset = dataOffset + records.readUInt16LE(offset + 2);
  }
  stream.content = records;
  return CFB.write(container, { type: 'buffer' });
}
