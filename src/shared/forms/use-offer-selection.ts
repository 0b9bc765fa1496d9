import { useState } from 'react';

import type { CorrectionOffer } from '@/src/clinical/session/correction-offers';

type OfferSelection = {
  selectedOffers: CorrectionOffer[];
  setOfferSelected: (offer: CorrectionOffer, isSelected: boolean) => void;
};

/** The preselected offers, with the clinician's choices applied. */
export function useOfferSelection(offers: readonly CorrectionOffer[]): OfferSelection {
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});
  return {
    selectedOffers: offers.filter(
      ({ session, isPreselected }) => isSelectedById[session.id] ?? isPreselected,
    ),
    setOfferSelected: ({ session }, isSelected) =>
      setIsSelectedById({ ...isSelectedById, [session.id]: isSelected }),
  };
}
