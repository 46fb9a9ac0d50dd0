import fc from 'fast-check';
import { forEachOperation } from '../../../functions/src/rendering/preflight/contentOperations';

const operand = fc.oneof(
  fc.integer().map(value => String(value / 1000)),
  fc.stringMatching(/^\/[A-Za-z*'"0-9]{1,6}$/),
  fc.uint8Array().map(bytes => `<${Buffer.from(bytes).toString('hex')}>`),
  fc.string().map(text => `(${text.replace(/[()\\]/g, '\\$&')}(f))`),
  fc.constant('<</MCID 1>>'),
);
const operation = fc.record({
  operands: fc.array(operand, { maxLength: 4 }),
  operator: fc.constantFrom('q', 'f*', 'Tj', "'", '"', 'scn', 'BDC'),
});

test('finds every operator and its operands, whatever the operands hold', () => {
  fc.assert(
    fc.property(fc.array(operation), operations => {
      const expected = operations.map(({ operands, operator }) => [
        operator,
        [...operands, operator].join(' '),
      ]);
      const content = expected.map(([, source]) => source).join('\n');

      const found: string[][] = [];
      forEachOperation(content, ({ operator, start, end }) =>
        found.push([operator, content.slice(start, end).trim()]),
      );

      expect(found).toEqual(expected);
    }),
    { seed: 1 },
  );
});
