/**
 * Follows the fixed headers of an MQTT byte stream. The returned function takes each chunk, and
 * answers false as soon as a header announces a packet that is over `maxBytes` or is malformed.
 */
export function packetLimit(maxBytes: number): (chunk: Buffer) => boolean {
  let headerBytes = 0;
  let length = 0;
  let bodyLeft = 0;
  return (chunk) => {
    for (let at = 0; at < chunk.length;) {
      if (bodyLeft > 0) {
        const skipped = Math.min(bodyLeft, chunk.length - at);
        bodyLeft -= skipped;
        at += skipped;
        continue;
      }
      const byte = chunk.readUInt8(at++);
      // One byte of type, then the length in up to four, seven bits each, lowest first.
      if (++headerBytes === 1) continue;
      length += (byte & 0x7f) * 128 ** (headerBytes - 2);
      if (headerBytes + length > maxBytes || headerBytes > 5) return false;
      if (byte < 0x80) [bodyLeft, length, headerBytes] = [length, 0, 0];
    }
    return true;
  };
}
