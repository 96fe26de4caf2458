import { ZipPassThrough } from 'fflate';

// fflate exposes its CRC-32, as a signed integer, only through its entry streams.
export function calculateCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}
