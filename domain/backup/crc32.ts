// The checksum is the main cost of writing and validating a backup. fflate does not export its own,
// which takes one byte per step; one 32-bit word per step is over twice as fast without a JIT.

const REVERSED_POLYNOMIAL = 0xedb88320;
const WORD_LENGTH = Int32Array.BYTES_PER_ELEMENT;

function shiftRemainder(initialRemainder: number, bitCount: number): number {
  let remainder = initialRemainder;
  for (let index = 0; index < bitCount; index += 1) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return remainder;
}

/** Tabulates the 32-bit shift of each 11-bit value placed at `bitOffset`. */
function createTable(bitOffset: number): Int32Array {
  return new Int32Array(2 ** 11).map((_, value) => shiftRemainder(value << bitOffset, 32));
}

// Built on first use, to keep the cost out of start-up.
let tables: [Int32Array, Int32Array, Int32Array] | undefined;

/** Returns the zip format's CRC-32 as an unsigned integer. It requires a little-endian CPU. */
export function calculateCrc32(bytes: Uint8Array): number {
  tables ??= [createTable(0), createTable(11), createTable(22)];
  const [lowTable, middleTable, highTable] = tables;
  const wordCount = Math.floor(bytes.length / WORD_LENGTH);
  // The copy aligns the bytes to a word boundary.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);

  let remainder = ~0;
  for (let index = 0; index < wordCount; index += 1) {
    const word = remainder ^ (words[index] ?? 0);
    remainder =
      (lowTable[word & 0x7ff] ?? 0) ^
      (middleTable[(word >>> 11) & 0x7ff] ?? 0) ^
      (highTable[word >>> 22] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * WORD_LENGTH)) {
    remainder = shiftRemainder(remainder ^ byte, 8);
  }
  return ~remainder >>> 0;
}
