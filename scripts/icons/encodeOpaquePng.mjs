import {Buffer} from 'node:buffer';
import {crc32, deflateSync} from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_TYPE_NONE = 0;

const encodeUint32 = value => {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
};

const encodeChunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
};

/**
 * Encodes RGBA `pixels` as a PNG without an alpha channel. App Store Connect
 * rejects an icon that has one, and resvg encodes only RGBA.
 */
export const encodeOpaquePng = ({pixels, width, height}) => {
  const rgbPixels = pixels.filter((_, byteIndex) => byteIndex % 4 !== 3);
  const rowLength = width * 3;
  const scanlines = Array.from({length: height}, (_, rowIndex) =>
    Buffer.concat([
      Buffer.of(FILTER_TYPE_NONE),
      rgbPixels.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength),
    ]),
  );
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    // The zeros are the compression, filter and interlace methods.
    Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
};
