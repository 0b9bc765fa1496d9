import { getSearchTerms, normalizeCode, toSearchKey } from '@/src/records/patient-keys';
import { normalizeInput } from '@/src/shared/format/normalize-input';
import { parseDate } from '@/src/shared/format/parse-date';
import { parseTime } from '@/src/shared/format/parse-time';

/** Compatibility normalisation expands U+FDFA to 18 characters. */
const OVERSIZED_TEXT = '\ufdfa'.repeat(1_000_000);

afterEach(() => jest.restoreAllMocks());

it.each(
  Object.entries({
    getSearchTerms,
    normalizeCode,
    toSearchKey,
    normalizeInput,
    parseDate,
    parseTime,
  }),
)('%s normalises no string longer than 300 characters', (_, convertText) => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  convertText(OVERSIZED_TEXT);

  expect(Math.max(0, ...normalize.mock.contexts.map(({ length }) => length))).toBeLessThanOrEqual(
    300,
  );
});
