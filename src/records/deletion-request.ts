/** Its id is the clinician's uid, so the security rules can look it up and block further writes. */
export type DeletionRequest = {
  id: string;
  ownerId: string;
  clinicianId: string;
  createdAt: string;
  /** Only the server writes `done`. */
  state: 'pending' | 'done';
};

export function createDeletionRequest(uid: string, createdAt: string): DeletionRequest {
  return { id: uid, ownerId: uid, clinicianId: uid, createdAt, state: 'pending' };
}

/** The response of getAccountStatus. isDeleted is true from the moment that a request exists. */
export type AccountStatus = { uid: string; isDeleted: boolean };
