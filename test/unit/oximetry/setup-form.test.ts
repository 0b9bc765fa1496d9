import {
  getDefaultSetupValues,
  setupFormSchema,
  type SetupFormValues,
} from '@/src/modules/oximetry/setup-form';

function parseForm(changes: Partial<SetupFormValues>) {
  return setupFormSchema.safeParse({ ...getDefaultSetupValues('94-98', null), ...changes });
}

it.each(['29', '301', ''])('rejects the duration "%s" and names the range', (plannedDurationS) => {
  expect(parseForm({ plannedDurationS }).error?.issues).toMatchObject([
    { path: ['plannedDurationS'], message: 'Enter a value from 30 to 300 seconds.' },
  ]);
});

it.each([
  ['30', 30],
  ['300', 300],
  [' 45 S ', 45],
])('reads the duration "%s" as %d s', (plannedDurationS, expectedS) => {
  expect(parseForm({ plannedDurationS }).data?.plannedDurationS).toBe(expectedS);
});

it('plans 210 s for sit-to-stand, regardless of the hidden duration field', () => {
  const { data } = parseForm({ protocol: 'sit_to_stand', plannedDurationS: 'abc' });

  expect(data?.plannedDurationS).toBe(210);
});

it.each(['1.5', '1,5', '1,5 l/min'])('reads the oxygen flow "%s"', (oxygenFlowLpm) => {
  expect(parseForm({ isOnOxygen: true, oxygenFlowLpm }).data?.oxygenFlowLpm).toBe(1.5);
});

it.each(['', '0', '61'])('rejects the oxygen flow "%s"', (oxygenFlowLpm) => {
  expect(parseForm({ isOnOxygen: true, oxygenFlowLpm }).error?.issues).toMatchObject([
    { path: ['oxygenFlowLpm'], message: 'Enter a value from 0.1 to 60 L/min.' },
  ]);
});

it('drops a typed oxygen flow on room air', () => {
  expect(parseForm({ isOnOxygen: false, oxygenFlowLpm: '2' }).data?.oxygenFlowLpm).toBeNull();
});
