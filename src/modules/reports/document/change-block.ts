import { isExcessiveFall, type ParameterChange } from '@/src/clinical/trend/compare-tests';
import { buildSection, buildText, type Block } from '@/src/modules/reports/document/layout';
import { buildNotice } from '@/src/modules/reports/document/result-blocks';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatChangeLine } from '@/src/shared/presentation/trend/present-change';

const translate = getTranslator('trends');

function buildLine(change: ParameterChange, units: Units): Block {
  const text = formatChangeLine(change, units);
  return isExcessiveFall(change) ? buildNotice({ text, tone: 'warning' }) : buildText(text);
}

export function buildChangeBlock(changes: readonly ParameterChange[], units: Units): Block | null {
  if (changes.length === 0) return null;
  return buildSection(
    translate('change.title'),
    ...changes.map((change) => buildLine(change, units)),
  );
}
