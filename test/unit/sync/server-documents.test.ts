import indexConfig from '@/firestore.indexes.json';
import { SYNCED_RECORD_TYPES } from '@/src/lib/database/record-types';
import { toPatientDocument } from '@/src/records/patient-document';
import { COLLECTIONS, SUBCOLLECTIONS } from '@/src/records/server-documents';
import { buildPatient } from '@/test/builders/patient-builder';

it.each(['l', 'lucja', 'nowak', 'zak', 'ab1', '12'])(
  'finds Łucja Nowak-Żak, AB-12, by the prefix "%s"',
  (prefix) => {
    const patient = buildPatient({
      firstName: 'Łucja',
      lastName: 'Nowak-Żak',
      patientIdNo: 'AB-12',
    });

    expect(toPatientDocument(patient).searchPrefixes).toContain(prefix);
  },
);

// The emulator runs a query without its index, but production refuses it.
describe('firestore.indexes.json', () => {
  it.each(SYNCED_RECORD_TYPES)('has the index for pulling each %s', (recordType) => {
    expect(indexConfig.indexes).toContainEqual({
      ...(recordType === 'message'
        ? { collectionGroup: 'messages', queryScope: 'COLLECTION_GROUP' }
        : { collectionGroup: COLLECTIONS[recordType], queryScope: 'COLLECTION' }),
      fields: ['ownerId', 'serverUpdatedAt'].map((fieldPath) => ({
        fieldPath,
        order: 'ASCENDING',
      })),
    });
  });

  it.each(Object.values(SUBCOLLECTIONS))(
    "has the index for deleting an account's %s",
    (collectionGroup) => {
      expect(indexConfig.fieldOverrides).toContainEqual({
        collectionGroup,
        fieldPath: 'ownerId',
        indexes: expect.arrayContaining([{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }]),
      });
    },
  );
});
