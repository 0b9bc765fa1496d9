import type { Clinician } from '@/src/records/clinician';

/** The server derives role from profession, so profession applies until role has been assigned. */
export function canEditStudyCode(clinician: Clinician | null): boolean {
  return (clinician?.role ?? clinician?.profession) === 'investigator';
}
