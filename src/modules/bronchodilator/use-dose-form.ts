import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  buildDoseSchema,
  getDoseFormValues,
  type Dose,
  type DoseFormValues,
} from '@/src/modules/bronchodilator/dose-form';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { useLocalWrite } from '@/src/shared/store/use-local-write';

export type DoseForm = UseFormReturn<DoseFormValues, unknown, Dose>;

type DoseFormState = { form: DoseForm; submitDose: () => void; writeError: string | undefined };

export function useDoseForm(
  bdTest: BdTest,
  pre: SessionDetails,
  onSaved?: () => void,
): DoseFormState {
  const { commitWrite, writeError } = useLocalWrite();
  const form = useForm({
    resolver: zodResolver(buildDoseSchema(bdTest, pre)),
    defaultValues: getDoseFormValues(bdTest),
  });

  function saveDose(dose: Dose): void {
    commitWrite((writer) => writer.updateRecord('bdTest', bdTest.id, dose), onSaved);
  }

  return { form, submitDose: form.handleSubmit(saveDose), writeError };
}
