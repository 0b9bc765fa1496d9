import { useMutation } from '@tanstack/react-query';
import { where, type Query } from 'firebase/firestore';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import { buildOwnedQuery } from '@/panel/src/data/account';
import { useAccount } from '@/panel/src/data/account-context';
import { useLiveRecords } from '@/panel/src/data/use-live-records';
import { saveTestCorrection } from '@/panel/src/patients/correction-writes';
import { Banner } from '@/panel/src/ui/Banner';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import {
  excludeOpenTests,
  listCorrectionOffers,
  type CorrectionOffer,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import { bdTestSchema, type BdTest } from '@/src/records/bd-test';
import { COLLECTIONS } from '@/src/records/server-documents';
import { sessionSchema, type Session } from '@/src/records/session';
import { useOfferSelection } from '@/src/shared/forms/use-offer-selection';
import { describeOffer } from '@/src/shared/presentation/session/offer-text';

type ChangeProps = { patientId: string; change: DetailsChange };

function OfferForm({
  patientId,
  change,
  offers,
}: ChangeProps & { offers: CorrectionOffer[] }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'offers' });
  const account = useAccount();
  const navigate = useNavigate();
  const { selectedOffers, setOfferSelected } = useOfferSelection(offers);
  const patientPath = `/patients/${patientId}`;
  const request = useMutation({
    async mutationFn() {
      for (const { session } of selectedOffers) await saveTestCorrection(account, session, change);
    },
  });

  return (
    <section className="card stack">
      <h2>{t('title')}</h2>
      <p className="secondary">{t('description')}</p>
      {offers.map((offer) => (
        <label key={offer.session.id} className="checkbox">
          <input
            type="checkbox"
            disabled={!offer.isCorrectable}
            checked={selectedOffers.includes(offer)}
            onChange={({ target }) => setOfferSelected(offer, target.checked)}
          />
          {describeOffer(offer).label}{' '}
          <span className="secondary">{describeOffer(offer).value}</span>
        </label>
      ))}
      {request.isError && <Banner tone="danger" text={t('failed')} />}
      <div className="row">
        <button
          type="button"
          className="button primary"
          disabled={selectedOffers.length === 0 || request.isPending}
          onClick={() =>
            request.mutate(undefined, { onSuccess: () => navigate(patientPath, { replace: true }) })
          }
        >
          {t('submit', { count: selectedOffers.length })}
        </button>
        <Link to={patientPath} replace className="button">
          {t('skip')}
        </Link>
      </div>
    </section>
  );
}

/** Offers change for the patient's finished tests. Renders fallback when none has the old values. */
export function CorrectionOffers({
  patientId,
  change,
  fallback,
}: ChangeProps & { fallback: ReactNode }): ReactElement {
  const account = useAccount();
  const [openedAt] = useState(() => new Date());
  const buildQuery = (path: string): Query =>
    buildOwnedQuery(account, path, where('patientId', '==', patientId));
  const sessionsState = useLiveRecords(buildQuery(COLLECTIONS.session), sessionSchema);
  const bdTestsState = useLiveRecords(buildQuery(COLLECTIONS.bdTest), bdTestSchema);

  function renderOffers(sessions: Session[], bdTests: BdTest[]): ReactNode {
    const offers = listCorrectionOffers(excludeOpenTests(sessions, bdTests, openedAt), change).sort(
      (left, right) => Date.parse(right.session.startedAt) - Date.parse(left.session.startedAt),
    );
    if (offers.length === 0) return fallback;
    return <OfferForm patientId={patientId} change={change} offers={offers} />;
  }

  return (
    <LiveContent state={sessionsState}>
      {(sessions) => (
        <LiveContent state={bdTestsState}>
          {(bdTests) => renderOffers(sessions, bdTests)}
        </LiveContent>
      )}
    </LiveContent>
  );
}
