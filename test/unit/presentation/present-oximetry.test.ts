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
      sentences: expect.arrayContaining(['Mean SpO2 was 93.6%, below the target of 94–98%.']),
    });
  });

  it('does not round a minimum of 89.6% up to 90%', () => {
    expect(buildModel({}, [55, 97], [5, 89.6]).tiles[0].value).toBe('89.6%');
  });

  it('states the time below target when the mean meets it', () => {
    expect(buildModel({}, [55, 97], [5, 91]).headline.sentences).toContain(
      'SpO2 was below the target for 5\u00a0s; the lowest value was 91%.',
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
      sentences: ['SpO2 was below 70% with a good signal for 45\u00a0s.'],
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
      'Excluded: no reading': '7\u00a0s',
      'Excluded: out of range': '3\u00a0s',
    });
  });

  it('does not describe 97% on room air as meeting a target of 88-92%', () => {
    expect(buildModel({ spo2Target: '88-92' }, [60, 97]).headline).toMatchObject({
      title: 'Mean SpO2 97% on room air',
      sentences: ['Mean SpO2 was 97%, above 88–92%. That upper limit applies only on oxygen.'],
    });
  });

  it('explains a partial recording', () => {
    expect(buildModel({ partialReason: 'disconnected' }, [40, 96]).notices).toMatchObject([
      { text: 'Partial recording: 40\u00a0s of 1\u00a0min. The oximeter disconnected.' },
    ]);
  });
});

describe('a sit-to-stand test', () => {
  const context = { protocol: 'sit_to_stand', repetitionCount: 22 } as const;
  const model = buildModel(context, [80, 96], [30, 89], [100, 96]);

  it('states the desaturation in the headline', () => {
    expect(model.headline).toMatchObject({
      title: 'Desaturation on exertion',
      sentences: [
        'SpO2 was below 90% with a good signal for 30\u00a0s; the lowest value was 89%.',
        'SpO2 fell 7 points, from 96% to 89%.',
      ],
    });
  });

  it('shows the baseline, nadir and fall as tiles', () => {
    expect(getValuesByLabel(model.tiles)).toEqual({
      Baseline: '96%',
      Nadir: '89%',
      'Fall (points)': '7',
    });
  });

  it('compares the baseline, not the mean, with the target', () => {
    expect(buildModel(context, [30, 95], [180, 92]).headline).toMatchObject({
      title: 'No desaturation on exertion',
      sentences: expect.arrayContaining(['Resting SpO2 was 95%; the target is 94–98%.']),
    });
  });

  it('states when and why the exercise ended early', () => {
    const exercise = { startS: 30, endS: 52, endReason: 'chest_pain' } as const;

    expect(buildModel({ ...context, exercise }, [172, 96]).headline.sentences[0]).toBe(
      'The exercise ended after 22\u00a0s because of chest pain.',
    );
  });

  it('lists its figures', () => {
    expect(getValuesByLabel(model.sitToStandRows)).toEqual({
      'Exercise time': '1\u00a0min',
      'Peak heart rate': '72 bpm',
      Repetitions: '22',
      'Return to baseline': '20\u00a0s',
    });
  });

  it('states that desaturation is not ruled out when the baseline is below target', () => {
    const { headline } = buildModel(context, [30, 91], [60, null], [120, 91]);

    expect(headline.sentences[0]).toMatch(/^Too little .* to rule out desaturation/);
  });

  it('reports the repetitions with an insufficient signal', () => {
    expect(getValuesByLabel(buildModel(context, [210, null]).sitToStandRows)).toMatchObject({
      Repetitions: '22',
    });
  });

  it('formats a fall to below 70% as a lower bound', () => {
    const { tiles } = buildModel(context, [80, 90], [30, 64], [100, 90]);

    expect(getValuesByLabel(tiles)).toMatchObject({
      Nadir: '< 70%',
      'Fall (points)': '> 20',
    });
  });
});
