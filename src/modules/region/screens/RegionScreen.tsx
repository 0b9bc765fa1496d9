import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { InstructionsForUse } from '@/src/modules/region/components/InstructionsForUse';
import { saveRegionConfirmation } from '@/src/modules/region/region-confirmation';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { FormCheckbox } from '@/src/shared/ui/form/FormCheckbox';

const statementSchema = z.boolean().refine(Boolean, getTranslator('auth')('region.required'));
const formSchema = z.object({ isInRegion: statementSchema, followsInstructions: statementSchema });

export function RegionScreen({
  onConfirmed,
}: {
  onConfirmed: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { secureStorage } = useServices();
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { isInRegion: false, followsInstructions: false },
  });
  const confirmation = useMutation({
    mutationFn: () => saveRegionConfirmation(secureStorage),
    onSuccess: () => onConfirmed(),
  });

  return (
    <BrandLayout title={t('region.title')} subtitle={t('region.subtitle')}>
      <Button
        label={t('instructions.title')}
        variant="secondary"
        icon={areInstructionsOpen ? 'expand-less' : 'expand-more'}
        onPress={() => setAreInstructionsOpen(!areInstructionsOpen)}
      />
      {areInstructionsOpen && <InstructionsForUse />}
      <FormCheckbox control={control} name="isInRegion" label={t('region.regionStatement')} />
      <FormCheckbox
        control={control}
        name="followsInstructions"
        label={t('region.instructionsStatement')}
      />
      {confirmation.isError && <Banner tone="danger" message={t('common:writeFailure.storage')} />}
      <Button
        label={t('common:continue')}
        isBusy={confirmation.isPending}
        onPress={handleSubmit(() => confirmation.mutate())}
      />
    </BrandLayout>
  );
}
