import { readValues } from './alertValues';

const BLANK = { type: 'price', coinId: 'bitcoin', currency: 'EUR', repeat: 'once' };
const read = (values) => readValues({ ...BLANK, lower: '', upper: '', ...values }, 'de');

test('bounds are read as typed, and dominance has no coin', () => {
  expect(read({ upper: '60.000,5 €' }).rule).toEqual({ ...BLANK, lower: null, upper: '60000.5' });
  expect(read({ type: 'btcDominance', lower: '55 %' }).rule).toMatchObject({ coinId: null });
});

test.each([
  [{}, { upper: 'noBound' }],
  [{ coinId: null, upper: '1' }, { coinId: 'noCoin' }],
  [{ lower: '10', upper: '9' }, { lower: 'notBelowUpper' }],
  [{ lower: '5', upper: '5,0' }, { lower: 'notBelowUpper' }],
  [{ type: 'btcDominance', upper: '100' }, { upper: 'notPercentage' }],
  [{ lower: 'abc', upper: '5' }, {}],
  [{ lower: '0', upper: '5' }, {}],
])('%j is refused', (values, faults) => {
  const result = read(values);
  expect([result.rule, result.faults]).toEqual([null, faults]);
});
