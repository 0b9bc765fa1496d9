import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { isolateDirection } from '@/src/shared/format/text-direction';
import { buildPatient } from '@/test/builders/patient-builder';

describe('isolateDirection', () => {
  it.each(['محمد', 'שרה', 'Anna\u202e'])('isolates %j', (text) => {
    expect(isolateDirection(text)).toBe(`\u200e\u2068${text}\u2069`);
  });

  it.each(['Żaneta', 'Παπαδοπούλου', '王芳', '🙂'])('returns %j unchanged', (text) => {
    expect(isolateDirection(text)).toBe(text);
  });

  it('applies to the values of a translated string', () => {
    expect(formatIdentityLine(buildPatient({ patientIdNo: 'ب-12' }))).toContain(
      'ID \u200e\u2068ب-12\u2069',
    );
  });
});
