import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { saveDose } from '@/src/modules/bronchodilator/bd-tests-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { buildDoseSchema, getDoseFormValues, type DoseForm } from '@/src/shared/forms/dose-form';
import { useLocalWrite } from '@/src/shared/store/use-local-write';

type DoseFormState = {
  form: DoseForm;
  submitDose: (onSaved?: (bdTestId: string) => void) => Promise<void>;
  writeError: string | undefined;
};

export function useDoseForm(bdTest: BdTest, pre: SessionDetails): DoseFormState {
  const { commitWrite, writeError } = useLocalWrite();
  const form = useForm({
    resolver: zodResolver(buildDoseSchema(bdTest, [pre])),
    defaultValues: getDoseFormValues(bdTest),
  });

  return {
    form,
    submitDose: (onSaved) =>
      form.handleSubmit((dose) =>
        commitWrite((writer) => saveDose(writer, pre.session.id, dose), onSaved),
      )(),
    writeError,
  };
}
