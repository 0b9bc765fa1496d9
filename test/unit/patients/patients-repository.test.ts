import type { Database } from '@/src/lib/database/database-driver';
import {
  hasDuplicateIdNo,
  listPatientIds,
  listStudyCodes,
} from '@/src/modules/patients/patients-repository';
import { findPatientWithSimilarId } from '@/src/modules/patients/similar-id-repository';
import { buildPatient } from '@/test/builders/patient-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { PUNCTUATION_CASES } from '@/test/fixtures/search-cases';

const PATIENTS = [
  { id: 'sousa', firstName: 'Inês', lastName: 'Sousa', patientIdNo: 'AB-12', studyCode: 'CF' },
  { id: 'zak', firstName: 'Łukasz', lastName: 'Żak', patientIdNo: 'X_1', studyCode: 'AIRE' },
  { id: 'oneill', firstName: 'Seán', lastName: "O'Neill", patientIdNo: '402 17', studyCode: 'CF' },
];

let database: Database;

beforeAll(async () => {
  const store = await createMemoryStore();
  store.runTransaction((writer) =>
    PATIENTS.forEach((fields) => writer.saveRecord('patient', buildPatient(fields))),
  );
  database = store.database;
});

function searchPatients(query: string, studyCode: string | null = null, limit = 10) {
  return listPatientIds(database, { query, studyCode }, limit);
}

describe('listPatientIds', () => {
  it('returns the first patients by last name, up to the limit', () => {
    expect(searchPatients('', null, 2)).toEqual(['oneill', 'sousa']);
  });

  it.each([
    ['INES  sousa', ['sousa']],
    ['Sousa, Inês', ['sousa']],
    ['zak lukasz', ['zak']],
    ['o’neill', ['oneill']],
    [' ab–12 ', ['sousa']],
    ['40217', ['oneill']],
    ['402 17', ['oneill']],
    ['x_1', ['zak']],
    ['4%7', []],
    ['ines zak', []],
  ])('matches %p to %j', (query, expectedIds) => {
    expect(searchPatients(query)).toEqual(expectedIds);
  });

  it.each(PUNCTUATION_CASES)('finds %j by %p', async (fields, query) => {
    const store = await createMemoryStore();
    store.runTransaction((writer) => writer.saveRecord('patient', buildPatient(fields)));

    expect(listPatientIds(store.database, { query, studyCode: null }, 10)).toEqual(['patient-1']);
  });

  it('does not match the parts of an ID number in another order', () => {
    expect(searchPatients('17-402')).toEqual([]);
  });

  it('combines the search with the study code', () => {
    expect(searchPatients('u', 'CF')).toEqual(['sousa']);
  });

  it('returns no match for a pasted text of 5,000 words', () => {
    expect(searchPatients('word '.repeat(5000))).toEqual([]);
  });
});

describe('findPatientWithSimilarId', () => {
  it.each([
    ['ab12', 'sousa'],
    ['A/B.1-2', 'sousa'],
    ['ab - 12', undefined],
    ['B-12', undefined],
    ['%', undefined],
  ])('matches %p to %s', (patientIdNo, expectedId) => {
    expect(findPatientWithSimilarId(database, patientIdNo, undefined)?.id).toBe(expectedId);
  });

  it("ignores the patient's own ID number", () => {
    expect(findPatientWithSimilarId(database, 'AB12', 'sousa')).toBeNull();
  });
});

describe('listStudyCodes', () => {
  it('lists each code once, in order', () => {
    expect(listStudyCodes(database)).toEqual(['AIRE', 'CF']);
  });
});

describe('hasDuplicateIdNo', () => {
  it.each([' ab-12 ', 'AB – 12', 'AB-12\u200b'])('treats %p as AB-12', (patientIdNo) => {
    expect(hasDuplicateIdNo(database, patientIdNo, undefined)).toBe(true);
  });

  it("ignores the patient's own ID number", () => {
    expect(hasDuplicateIdNo(database, 'AB-12', 'sousa')).toBe(false);
  });
});
