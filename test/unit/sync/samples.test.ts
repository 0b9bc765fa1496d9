import { createSamplesSchema } from '@/src/records/samples';

const schema = createSamplesSchema(3, 10);

it('accepts maxCount samples at maxMagnitude', () => {
  expect(schema.parse([-10, 0, 10])).toEqual([-10, 0, 10]);
});

it.each([[[0, 0, 0, 0]], [[10.001]], [[-10.001]], [[NaN]], [['1']], [[null]], ['123']])(
  'rejects %j',
  (value) => {
    expect(schema.safeParse(value).success).toBe(false);
  },
);

it('rejects Infinity without a maxMagnitude', () => {
  expect(createSamplesSchema(3).safeParse([Infinity]).success).toBe(false);
});
