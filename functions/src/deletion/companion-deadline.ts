import { error as logError } from 'firebase-functions/logger';

import { deleteCompanionData } from '@/functions/src/companion/delete-companion-data';

/** Leaves a margin before the 30-day limit of a deletion. */
export const COMPANION_DEADLINE_DAYS = 21;

export type DeletionOptions = { isOverdue?: boolean };

/** With isOverdue, a failure no longer blocks the deletion, and is logged for the operator. */
export async function requestCompanionDeletion(
  scope: Parameters<typeof deleteCompanionData>[0],
  { isOverdue }: DeletionOptions,
): Promise<void> {
  try {
    await deleteCompanionData(scope);
  } catch (error) {
    if (!isOverdue) throw error;
    logError('The companion service did not confirm a deletion', {
      ...scope,
      cause: String(error),
    });
  }
}
