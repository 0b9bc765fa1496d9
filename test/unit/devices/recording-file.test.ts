import {
  flowRecordingSchema,
  oximetryRecordingSchema,
  parseRecordingFile,
} from '@/dev/controls/recording-file';

const FLOW_LINE = '{"id":"first","expected":{},"flowSamples":[0,1.5,-0.2]}';

it.each([
  ['a byte order mark', `\uFEFF${FLOW_LINE}`],
  ['CRLF line endings', `${FLOW_LINE}\r\n`],
  ['blank lines', `\n  \n${FLOW_LINE}\n\n`],
])('reads a file with %s', (_, text) => {
  expect(parseRecordingFile(text, flowRecordingSchema)).toEqual([
    { id: 'first', flowSamples: [0, 1.5, -0.2] },
  ]);
});

it('names a recording without an id after its line', () => {
  expect(parseRecordingFile('\n{"flowSamples":[1]}', flowRecordingSchema)[0].id).toBe('Line 2');
});

it('keeps missing oximetry values', () => {
  const text = '{"spo2Samples":[97,null],"pulseSamples":[60,61]}';

  expect(parseRecordingFile(text, oximetryRecordingSchema)[0].spo2Samples).toEqual([97, null]);
});

it.each([
  ['broken JSON', `${FLOW_LINE}\n\n{"id":`, 'Line 3 is not valid JSON'],
  ['the other kind of recording', '{"spo2Samples":[97]}', 'Line 1, flowSamples:'],
  ['flow in mL/s', '{"flowSamples":[0,8500]}', 'a magnitude of at most 32.767'],
  ['a recording over 90 s', JSON.stringify({ flowSamples: Array(9001).fill(0) }), '9000'],
  ['an empty file', '\r\n', 'has 0 recordings'],
  ['201 recordings', `${FLOW_LINE}\n`.repeat(201), 'has 201 recordings'],
  ['a file over 5 MB', ' '.repeat(5_000_001), 'larger than 5 MB'],
])('refuses %s', (_, text, expectedMessage) => {
  expect(() => parseRecordingFile(text, flowRecordingSchema)).toThrow(expectedMessage);
});

it('refuses oximetry signals of different lengths', () => {
  const text = '{"spo2Samples":[97,96],"pulseSamples":[60]}';

  expect(() => parseRecordingFile(text, oximetryRecordingSchema)).toThrow('Line 1, pulseSamples');
});
