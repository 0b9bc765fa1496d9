import {
  diffDetails,
  excludeOpenTests,
  findDetailsMismatch,
  listCorrectionOffers,
  selectSharedErrors,
} from '@/src/clinical/session/correction-offers';
import type { Patient } from '@/src/records/patient';
import { buildBdTest } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';

const TODAY = '2026-06-01T11:00:00.000Z';
const LAST_YEAR = '2025-06-01T11:00:00.000Z';
const ADULT = buildPatient({ heightConfirmedOn: '2026-06-01' });
const CHILD = { ...ADULT, dob: '2016-01-01', heightCm: 134 };

/** The preselection of each offer for one session that has the details of patient. */
function listPreselections(patient: Patient, startedAt: string, edit: Partial<Patient>) {
  const change = diffDetails(patient, { ...patient, ...edit }, TODAY);
  return listCorrectionOffers([buildSession({ startedAt }, patient)], change).map(
    ({ isPreselected }) => isPreselected,
  );
}

describe('listCorrectionOffers', () => {
  it.each([
    ['preselects a height of the same day', ADULT, TODAY, { heightCm: 156 }, [true]],
    ['offers a height of another day unselected', ADULT, LAST_YEAR, { heightCm: 156 }, [false]],
    ['preselects the sex on any day', ADULT, LAST_YEAR, { sex: 'M' as const }, [true]],
    ['preselects a weight of the same day', ADULT, TODAY, { weightKg: 61 }, [true]],
    ['omits a weight of another day', ADULT, LAST_YEAR, { weightKg: 61 }, []],
    ["omits a child's growth", CHILD, LAST_YEAR, { heightCm: 141 }, []],
    ["preselects a child's height of the same day", CHILD, TODAY, { heightCm: 137 }, [true]],
    ["offers a child's earlier, greater height", CHILD, LAST_YEAR, { heightCm: 131 }, [false]],
    [
      'does not preselect a test before the new birth date',
      ADULT,
      LAST_YEAR,
      { dob: '2025-07-01' },
      [false],
    ],
  ])('%s', (_, patient, startedAt, edit, expected) => {
    expect(listPreselections(patient, startedAt, edit)).toEqual(expected);
  });

  it.each([
    [['bd_post', 'bd_pre'], ['bd_pre']],
    [['bd_post'], ['bd_post']],
  ] as const)('for the sessions %j of one pair offers %j', (types, expected) => {
    const sessions = types.map((type) => buildSession({ type, bdPairId: 'bd-test-1' }));

    const offers = listCorrectionOffers(
      sessions,
      diffDetails(ADULT, { ...ADULT, sex: 'M' }, TODAY),
    );

    expect(offers.map(({ session }) => session.type)).toEqual(expected);
  });

  it('omits a session with a height other than the old value', () => {
    const session = buildSession({}, { ...ADULT, heightCm: 165 });

    expect(
      listCorrectionOffers([session], diffDetails(ADULT, { ...ADULT, heightCm: 156 }, TODAY)),
    ).toEqual([]);
  });
});

describe('excludeOpenTests', () => {
  it('removes a session in progress and the pre session of a waiting test', () => {
    const bdTest = buildBdTest();
    const sessions = [
      { id: 'ended' },
      { status: 'in_progress' as const },
      { id: bdTest.preId },
    ].map((fields) => buildSession(fields));

    expect(excludeOpenTests(sessions, [bdTest], new Date(TODAY))).toEqual([sessions[0]]);
  });
});

describe('findDetailsMismatch for a session with 166 cm', () => {
  it.each([
    [TODAY, 165, { heightCm: 165 }],
    [LAST_YEAR, 165, {}],
    [LAST_YEAR, 156, { heightCm: 156 }],
  ])('at %s against %d cm on 1 June 2026 is %j', (startedAt, heightCm, expected) => {
    expect(findDetailsMismatch(buildSession({ startedAt }), { ...ADULT, heightCm }).after).toEqual(
      expected,
    );
  });
});

describe('selectSharedErrors for a correction from 166 to 156 cm', () => {
  it.each([
    [166, { heightCm: 156 }],
    [158, {}],
  ])('for a patient of %d cm is %j', (heightCm, expected) => {
    const change = diffDetails(ADULT, { ...ADULT, heightCm: 156 }, TODAY);

    expect(selectSharedErrors({ ...ADULT, heightCm }, change)).toEqual(expected);
  });
});
