import * as fc from 'fast-check';
import { crc32 } from 'node:zlib';

import { calculateCrc32 } from '@/domain/backup/crc32';

import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

test("the checksum equals zlib's for any length and alignment", () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'large' }), fc.nat(3), (buffer, offset) => {
      const bytes = buffer.subarray(offset);
      expect(calculateCrc32(bytes)).toBe(crc32(bytes));
    }),
    PROPERTY_OPTIONS,
  );
});
