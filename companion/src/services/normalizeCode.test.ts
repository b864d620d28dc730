import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../test/fuzz';

import { normalizeCode } from './normalizeCode';

describe('normalizeCode', () => {
  it.each([
    ['482 917', '482917'],
    ['٤٨٢٩١٧', '482917'],
    ['४८२९१७', '482917'],
    ['４８２９１７', '482917'],
    ['code: 0048-291', '004829'],
  ])('reads %s as %s', (text, expectedCode) => {
    expect(normalizeCode(text)).toBe(expectedCode);
  });

  it('returns at most six ASCII digits for any text', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ size: 'large' }));
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeCode(text)).toMatch(/^[0-9]{0,6}$/);
      }),
      { seed: 5290, numRuns: getFuzzRunCount() },
    );
  });
});
