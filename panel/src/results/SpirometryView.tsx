import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeCard } from '@/panel/src/results/ChangeCard';
import { Headline } from '@/panel/src/results/Headline';
import { KeyValueCard } from '@/panel/src/results/KeyValueCard';
import { ResultTable } from '@/panel/src/results/ResultTable';
import { TrialViewer } from '@/panel/src/results/TrialViewer';
import { ZScoreCard } from '@/panel/src/results/ZScoreCard';
import type { SessionDetails } from '@/src/records/session-details';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';

export function SpirometryView({ details }: { details: SessionDetails }): ReactElement {
  const { t } = useTranslation('results');
  const { session } = details;
  const model = presentSpirometry(details, DEFAULT_UNITS);

  return (
    <>
      <Headline headline={model.headline} notices={model.notices} comment={session.comment} />
      <div className="columns">
        <div className="stack">
          <ResultTable table={model.parameterTable} />
          <ChangeCard sessions={[session]} />
          <ZScoreCard rows={model.zScoreRows} />
          <ResultTable title={t('section.trials')} table={model.trialTable} />
          <KeyValueCard title={t('section.furtherParameters')} rows={model.furtherParameterRows} />
        </div>
        <div className="stack">
          <TrialViewer details={details} trialTable={model.trialTable} />
          <KeyValueCard title={t('section.preTest')} rows={model.preTestRows} />
          <KeyValueCard title={t('section.session')} rows={buildSessionRows(session)} />
        </div>
      </div>
      <p className="caption">{model.footnote}</p>
    </>
  );
}
