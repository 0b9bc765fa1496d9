import { resolveConflict } from '@/src/modules/sync/resolve-conflict';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildReminder } from '@/test/builders/reminder-builder';

const server = buildReminder({
  updatedAt: '2026-06-01T09:00:00.000Z',
  deliveryState: 'delivered',
  deliveryUpdatedAt: '2026-06-01T09:00:00.000Z',
});

it('never takes a server-only field from the phone', () => {
  const local = { ...server, active: false, deliveryState: null };

  const merged = resolveConflict('reminder', {
    local,
    server,
    changedFields: ['active', 'deliveryState'],
  });

  expect(merged).toMatchObject({ active: false, deliveryState: 'delivered' });
});

it('keeps the server copy when a reset phone queues its sign-up profile again', () => {
  const profile = buildClinician({ clinicName: 'Riverside' });

  const merged = resolveConflict('clinician', {
    local: buildClinician({ role: null }),
    server: profile,
    changedFields: [],
  });

  expect(merged).toEqual(profile);
});

describe('an edit from a phone whose clock is slow', () => {
  const local = { ...server, active: false, updatedAt: '2026-06-01T08:00:00.000Z' };
  const changedFields = ['active', 'updatedAt'];
  const merged = resolveConflict('reminder', { local, server, changedFields });

  it('still gets a later updatedAt', () => {
    expect(merged.updatedAt).toBe('2026-06-01T09:00:00.001Z');
  });

  it('changes nothing when it is uploaded again', () => {
    expect(resolveConflict('reminder', { local, server: merged, changedFields })).toEqual(merged);
  });
});
