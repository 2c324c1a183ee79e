import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateMessageCode, listCodeCandidates } from './messageCodes.ts';

test('finds a code between any two texts', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      const code = generateMessageCode();
      expect(listCodeCandidates(`${prefix} ${code} ${suffix}`)).toContainEqual({
        code,
        sourceText: code,
      });
    }),
  );
});

test.each(['k7m2p-9qxrt', 'K7M2P9QXRT', 'code:K7M2P–9QXRT.', '“K7M2P-9QXRT”', 'hello K7M2P 9QXRT'])(
  'finds the code in %s',
  (text) => {
    expect(listCodeCandidates(text).map(({ code }) => code)).toContain('K7M2P-9QXRT');
  },
);
