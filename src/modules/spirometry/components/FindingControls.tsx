import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isFindingDismissible,
  MARKABLE_CODES,
  type MarkableCode,
  setFaultMarked,
  setFindingDismissed,
} from '@/src/clinical/forced/findings';
import type { Finding, ForcedTrial } from '@/src/records/forced-trial';
import { describeTrialCode } from '@/src/shared/presentation/spirometry/trial-messages';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';

type FindingControlsProps = { trial: ForcedTrial; onChange: (trial: ForcedTrial) => void };

/** Explains each automatic finding, and lets the clinician overrule a heuristic or add a fault. */
export function FindingControls({ trial, onChange }: FindingControlsProps): ReactElement {
  const { t } = useTranslation('spirometry');

  function renderSignalFinding(finding: Finding): ReactElement {
    const { code, isDismissed } = finding;
    const { title, explanation } = describeTrialCode(code);
    if (!isFindingDismissible(finding))
      return <ListRow key={code} title={title} subtitle={explanation} />;
    return (
      <Checkbox
        key={code}
        label={t('findings.dismiss', { title })}
        hint={explanation}
        isChecked={isDismissed}
        onChange={(isChecked) => onChange(setFindingDismissed(trial, code, isChecked))}
      />
    );
  }

  function renderMarkableFault(code: MarkableCode): ReactElement {
    return (
      <Checkbox
        key={code}
        label={t(`findings.mark.${code}`)}
        isChecked={trial.findings.some(
          (finding) => finding.code === code && finding.source === 'clinician',
        )}
        onChange={(isChecked) => onChange(setFaultMarked(trial, code, isChecked))}
      />
    );
  }

  return (
    <Section variant="overline" title={t('findings.title')}>
      <DividedCard>
        {trial.findings.filter(({ source }) => source === 'signal').map(renderSignalFinding)}
        {MARKABLE_CODES.map(renderMarkableFault)}
      </DividedCard>
    </Section>
  );
}
