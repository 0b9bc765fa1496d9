import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildExportFormSchema, EMPTY_EXPORT_FORM } from '@/panel/src/export/export-form';
import { ExportRun } from '@/panel/src/export/ExportRun';
import { Page } from '@/panel/src/layout/Page';
import { useStudyCodes } from '@/panel/src/patients/use-study-codes';
import { SelectField } from '@/panel/src/ui/SelectField';
import { TextField } from '@/panel/src/ui/TextField';
import type { ExportFilter } from '@/src/records/export';

export function ExportPage(): ReactElement {
  const { t } = useTranslation(['export', 'ui']);
  const studyCodes = useStudyCodes();
  const [run, setRun] = useState<{ id: string; filter: ExportFilter } | null>(null);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildExportFormSchema()),
    defaultValues: EMPTY_EXPORT_FORM,
  });

  return (
    <Page title={t('title')} subtitle={t('description')}>
      <form
        noValidate
        autoComplete="off"
        className="card stack"
        // The files on offer must always match the form.
        onChange={() => setRun(null)}
        onSubmit={handleSubmit((filter) => setRun({ id: crypto.randomUUID(), filter }))}
      >
        <div className="field-grid">
          <SelectField
            {...register('studyCode')}
            label={t('studyCode')}
            emptyLabel={t('allPatients')}
            options={studyCodes.map((code) => ({ value: code, label: code }))}
          />
          {(['firstDate', 'lastDate'] as const).map((name) => (
            <TextField
              key={name}
              {...register(name)}
              label={t(name)}
              placeholder={t('ui:picker.placeholder.date')}
              error={formState.errors[name]?.message}
            />
          ))}
        </div>
        <div className="row">
          <button className="button primary">{t('prepare')}</button>
          <p className="secondary">{t('privacy')}</p>
        </div>
      </form>
      {run && <ExportRun key={run.id} filter={run.filter} onCancel={() => setRun(null)} />}
    </Page>
  );
}
