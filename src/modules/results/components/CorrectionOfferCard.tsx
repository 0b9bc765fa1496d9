import type { ReactElement } from 'react';

import type { CorrectionOffer } from '@/src/clinical/session/correction-offers';
import { describeOffer } from '@/src/shared/presentation/session/offer-text';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox, type CheckboxProps } from '@/src/shared/ui/Checkbox';
import { ListCard } from '@/src/shared/ui/ListCard';

type CorrectionOfferCardProps = Pick<CheckboxProps, 'isChecked' | 'onChange'> & {
  offer: CorrectionOffer;
};

export function CorrectionOfferCard({
  offer,
  ...checkboxProps
}: CorrectionOfferCardProps): ReactElement {
  const { label, value } = describeOffer(offer);
  if (!offer.isCorrectable) return <ListCard title={label} subtitle={value} />;
  return (
    <Card padding="compact">
      <Checkbox label={label} hint={value} {...checkboxProps} />
    </Card>
  );
}
