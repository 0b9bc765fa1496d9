import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckFailure } from '@/src/modules/calibration/use-syringe-stream';
import { Banner } from '@/src/shared/ui/Banner';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';

const STEPS = [
  { name: 'connect', icon: 'vaccines' },
  { name: 'zero', icon: 'back-hand' },
  { name: 'strokes', icon: 'swap-horiz' },
] as const;

function FailureBanner({ failure }: { failure: CheckFailure }): ReactElement {
  const { t } = useTranslation(['calibration', 'devices', 'spirometry']);

  function getMessage(): string {
    switch (failure) {
      case 'no_stroke':
      case 'interrupted':
        return t(`stopped.${failure}`);
      case 'baseline_unsteady':
      case 'baseline_offset':
        return t(`spirometry:discarded.${failure}`);
      default:
        return t(`devices:flowFailure.${failure}`);
    }
  }

  return <Banner tone="danger" title={t('stopped.title')} message={getMessage()} />;
}

/** failure is why the previous attempt ended without a result. */
export function CheckPreparation({ failure }: { failure: CheckFailure | null }): ReactElement {
  const { t } = useTranslation('calibration');

  return (
    <>
      {failure && <FailureBanner failure={failure} />}
      <Section title={t('preparation.title')} description={t('preparation.description')}>
        <DividedCard>
          {STEPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconSquare icon={icon} />}
              title={t(`preparation.${name}.title`)}
              subtitle={t(`preparation.${name}.text`)}
            />
          ))}
        </DividedCard>
      </Section>
    </>
  );
}
