import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';

import { CorrectionOffers } from '@/panel/src/patients/CorrectionOffers';
import { Banner } from '@/panel/src/ui/Banner';
import { hasDetails, type DetailsChange } from '@/src/clinical/session/correction-offers';
import type { OverwrittenValue } from '@/src/records/merge-edits';
import type { PatientFields } from '@/src/shared/forms/patient-form';

type SavedPatientViewProps = {
  patientId: string;
  /** Null for a new patient. */
  change: DetailsChange | null;
  overwrittenValues: OverwrittenValue[];
};

/** Follows a save. It opens the patient at once unless a value was overwritten or a test is outdated. */
export function SavedPatientView({
  patientId,
  change,
  overwrittenValues,
}: SavedPatientViewProps): ReactElement {
  const { t } = useTranslation(['patients', 'common']);
  const patientPath = `/patients/${patientId}`;
  const exit =
    overwrittenValues.length === 0 ? (
      <Navigate to={patientPath} replace />
    ) : (
      <div className="row">
        <Link to={patientPath} replace className="button primary">
          {t('common:continue')}
        </Link>
      </div>
    );

  return (
    <>
      {overwrittenValues.map(({ field, lostValue }) => (
        <Banner
          key={field}
          tone="warning"
          text={t('form.overwritten', {
            label: t(`form.${field as keyof PatientFields}`),
            lostValue: lostValue ?? '',
          })}
        />
      ))}
      {change && hasDetails(change.after) ? (
        <CorrectionOffers patientId={patientId} change={change} fallback={exit} />
      ) : (
        exit
      )}
    </>
  );
}
