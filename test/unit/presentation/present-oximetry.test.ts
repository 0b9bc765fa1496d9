import type { OximetryContext } from '@/src/records/oximetry';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import { buildSpo2Trace, type Spo2Segment } from '@/test/builders/oximetry-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';
import { getValuesByLabel } from '@/test/unit/presentation/model-text';

function buildModel(context: Partial<OximetryContext>, ...segments: Spo2Segment[]) {
  return presentOximetry(buildOximetryDetails({ context, samples: buildSpo2Trace(...segments) }));
}

describe('a spot check', () => {
  it('compares the mean with the target', () => {
    expect(buildModel({}, [24, 93], [36, 94]).headline).toMatchObject({
      title: 'SpO2 below target',
      sentences: ['Mean SpO2 was 93.6%, below the target of 94–98%.'],
    });
  });

  it('does not round a minimum of 89.6% up to 90%', () => {
    expect(buildModel({}, [55, 97], [5, 89.6]).tiles[0].value).toBe('89.6%');
  });

  it('mentions a dip that the mean hides', () => {
    expect(buildModel({}, [55, 97], [5, 88]).headline.sentences).toContain(
      'SpO2 was below the target for 5 s.',
    );
  });

  it('flags only the tiles outside the target', () => {
    expect(buildModel({}, [50, 96], [10, 90]).tiles).toEqual([
      { label: 'Minimum', value: '90%', tone: 'warning' },
      { label: 'Mean', value: '95%', tone: 'primary' },
      { label: 'Maximum', value: '96%', tone: 'primary' },
    ]);
  });

  it('shows the minimum as below 70% after one such reading', () => {
    expect(buildModel({}, [59, 96], [1, 69]).tiles[0]).toMatchObject({
      value: '< 70%',
      tone: 'danger',
    });
  });

  it('presents a steady 66% as severe hypoxaemia with a good signal', () => {
    expect(buildModel({ oxygenFlowLpm: 2 }, [45, 66]).headline).toMatchObject({
      title: 'Severe hypoxaemia',
      sentences: ['SpO2 was below 70% with a good signal for 45 s.'],
      badges: [{ label: 'Signal good · 100% valid' }, { label: 'Oxygen 2 L/min' }],
    });
  });

  it('shows no summary with an insufficient signal', () => {
    expect(buildModel({}, [20, 96], [40, null])).toMatchObject({
      headline: { title: 'Not enough signal' },
      tiles: [],
      summaryRows: [],
    });
  });

  it('attributes a missing summary to the length of a 14 s recording with a good signal', () => {
    expect(buildModel({}, [14, 96]).headline).toMatchObject({
      sentences: [expect.stringContaining('Record again for longer')],
      badges: [{ label: 'Recording too short' }, { label: 'Room air' }],
    });
  });

  it('does not round a limited signal up to 80%', () => {
    expect(buildModel({}, [239, 96], [61, null]).headline.badges[0].label).toBe(
      'Signal limited · 79% valid',
    );
  });

  it('lists the excluded time by reason', () => {
    const { recordingRows } = buildModel({}, [50, 96], [7, null], [3, 101]);

    expect(getValuesByLabel(recordingRows)).toMatchObject({
      'Excluded: no reading': '7 s',
      'Excluded: out of range': '3 s',
    });
  });

  it('explains a partial recording', () => {
    expect(buildModel({ partialReason: 'disconnected' }, [40, 96]).notices).toMatchObject([
      { text: 'Partial recording: 40 s of 1 min. The oximeter disconnected.' },
    ]);
  });
});

describe('a sit-to-stand test', () => {
  const context = { protocol: 'sit_to_stand', repetitionCount: 22 } as const;
  const model = buildModel(context, [80, 96], [30, 89], [100, 96]);

  it('leads with the desaturation', () => {
    expect(model.headline).toMatchObject({
      title: 'Desaturation on exertion',
      sentences: ['SpO2 fell 7 points, from 96% to 89%.'],
    });
  });

  it('lists its figures', () => {
    expect(getValuesByLabel(model.sitToStandRows)).toEqual({
      'Resting baseline': '96%',
      'Lowest SpO2 after rest': '89%',
      Fall: '7 points',
      'Peak heart rate': '72 bpm',
      Repetitions: '22',
      'Return to baseline': '20 s',
    });
  });

  it('says that a test without signal during exercise is inconclusive, even below the target', () => {
    const { headline } = buildModel(context, [30, 91], [60, null], [120, 91]);

    expect(headline.sentences[0]).toMatch(/^Too little .* to rule out desaturation/);
  });

  it('reports the repetitions with an insufficient signal', () => {
    expect(getValuesByLabel(buildModel(context, [210, null]).sitToStandRows)).toEqual({
      Repetitions: '22',
    });
  });

  it('gives a fall to below 70% as a lower bound', () => {
    const { sitToStandRows } = buildModel(context, [80, 90], [30, 64], [100, 90]);

    expect(getValuesByLabel(sitToStandRows)).toMatchObject({
      'Lowest SpO2 after rest': '< 70%',
      Fall: 'More than 20 points',
    });
  });
});
