import { resolveConflict } from '@/src/modules/sync/resolve-conflict';
import { buildReminder } from '@/test/builders/reminder-builder';
import { buildSession } from '@/test/builders/session-builder';

const base = buildReminder({
  days: [1, 2],
  updatedAt: '2026-06-01T09:00:00.000Z',
  deliveryState: 'delivered',
  deliveryUpdatedAt: '2026-06-01T09:00:00.000Z',
});

it('ignores an edit of a server-only field', () => {
  const edited = { active: false, deliveryState: null };

  const { merged } = resolveConflict('reminder', { base, edited, current: base });

  expect(merged).toMatchObject({ active: false, deliveryState: 'delivered' });
});

it('overwrites the days of a reminder when both removals would leave none', () => {
  const outcome = resolveConflict('reminder', {
    base,
    edited: { days: [1] },
    current: { ...base, days: [2] },
  });

  expect(outcome).toMatchObject({
    merged: { days: [1] },
    overwrittenValues: [{ field: 'days', lostValue: [2] }],
  });
});

it("keeps the server's new patientId against a merge of the former patient", () => {
  const { merged } = resolveConflict('session', {
    base: { patientId: 'duplicate' },
    edited: { patientId: 'merge-target' },
    current: buildSession({ patientId: 'other-person' }),
  });

  expect(merged.patientId).toBe('other-person');
});

describe('an edit with an earlier updatedAt than the server copy', () => {
  const edited = { active: false, updatedAt: '2026-06-01T08:00:00.000Z' };
  const { merged } = resolveConflict('reminder', { base, edited, current: base });

  it('increases updatedAt by 1 ms', () => {
    expect(merged.updatedAt).toBe('2026-06-01T09:00:00.001Z');
  });

  it('changes nothing when it is uploaded again', () => {
    expect(resolveConflict('reminder', { base, edited, current: merged }).merged).toEqual(merged);
  });
});
