import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';
import { calculateTableLayout } from '@/src/shared/ui/results/table-layout';
import { buildForcedDetails } from '@/test/builders/session-details-builder';

/** The inside of a card on a screen that is 360 wide. */
const AVAILABLE_WIDTH = 302;

const { parameterTable } = presentSpirometry(buildForcedDetails(), {
  flow: 'L/min',
  peakFlow: 'L/min',
  volume: 'mL',
});

describe('the parameter table in mL and L/min on a small phone', () => {
  it('fits with its labels beside the cells', () => {
    expect(calculateTableLayout(parameterTable, AVAILABLE_WIDTH, 1)).toMatchObject({
      labelWidth: expect.any(Number),
      width: AVAILABLE_WIDTH,
    });
  });

  it('fits with its labels above the cells at 130% text size', () => {
    expect(calculateTableLayout(parameterTable, AVAILABLE_WIDTH, 1.3)).toMatchObject({
      labelWidth: null,
      width: AVAILABLE_WIDTH,
    });
  });

  it('exceeds the card instead of wrapping numbers at 200% text size', () => {
    expect(calculateTableLayout(parameterTable, AVAILABLE_WIDTH, 2).width).toBeGreaterThan(
      AVAILABLE_WIDTH,
    );
  });
});
