import { mergeEdits } from '@/src/records/merge-edits';

function mergeField<Value>(field: string, base: Value, edited: Value, current: Value) {
  const { merged, overwrittenValues } = mergeEdits({
    base: { [field]: base },
    edited: { [field]: edited },
    current: { [field]: current },
  });
  return { value: merged[field], overwrittenValues };
}

it('keeps concurrent edits of different fields', () => {
  const base = { heightCm: 166, weightKg: 71 };

  const outcome = mergeEdits({
    base,
    edited: { ...base, heightCm: 164 },
    current: { ...base, weightKg: 68 },
  });

  expect(outcome).toEqual({ merged: { heightCm: 164, weightKg: 68 }, overwrittenValues: [] });
});

it('reports the value that a concurrent edit of the same field overwrites', () => {
  expect(mergeField('weightKg', 71, null, 68)).toEqual({
    value: null,
    overwrittenValues: [{ field: 'weightKg', lostValue: 68, keptValue: null }],
  });
});

it('reports nothing when both sides enter the same value', () => {
  expect(mergeField('weightKg', 71, 68, 68).overwrittenValues).toEqual([]);
});

it.each([
  ['two additions', [], ['copd'], ['bronchiectasis'], ['bronchiectasis', 'copd']],
  ['a removal and an addition', ['asthma'], [], ['asthma', 'copd'], ['copd']],
  ['an addition and a removal', ['asthma'], ['asthma', 'copd'], [], ['copd']],
  ['a shared addition', [], ['copd', 'ipf'], ['copd'], ['copd', 'ipf']],
])('merges lists as sets: %s', (_, base, edited, current, expected) => {
  expect(mergeField('diagnoses', base, edited, current)).toEqual({
    value: expected,
    overwrittenValues: [],
  });
});

it.each([
  ['two first comments', null, 'B', 'A', 'A\nB'],
  ['two added lines', 'Seen', 'Seen\nB', 'Seen\nA', 'Seen\nA\nB'],
  ['two edits of one line', 'Seen', 'Seen twice', 'Seen today', 'Seen today\nSeen twice'],
  ['a cleared comment and an added line', 'Seen', null, 'Seen\nA', 'A'],
  ['a line and its incomplete copy', null, 'Good effort', 'Good eff', 'Good effort'],
  ['an edit that current already includes', 'Seen', 'Seen\nB', 'Seen\nA\nB', 'Seen\nA\nB'],
])('merges comments by line: %s', (_, base, edited, current, expected) => {
  expect(mergeField('comment', base, edited, current)).toEqual({
    value: expected,
    overwrittenValues: [],
  });
});

it('reports the other comment when both together exceed 2,000 characters', () => {
  const [edited, current] = ['b'.repeat(1000), 'a'.repeat(1000)];

  expect(mergeField('comment', null, edited, current)).toEqual({
    value: edited,
    overwrittenValues: [{ field: 'comment', lostValue: current, keptValue: edited }],
  });
});
