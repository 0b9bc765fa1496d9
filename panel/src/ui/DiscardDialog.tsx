import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** While it is mounted, leaving the page needs a confirmation. */
export function DiscardDialog(): ReactElement | null {
  const { t } = useTranslation('ui');
  const titleId = useId();
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());
  if (blocker.state !== 'blocked') return null;

  return (
    <dialog
      ref={openModal}
      aria-labelledby={titleId}
      className="card leading"
      onCancel={blocker.reset}
    >
      <div className="stack">
        <h2 id={titleId}>{t('discard.title')}</h2>
        <p className="secondary">{t('discard.message')}</p>
        <div className="row">
          <button type="button" className="button primary" onClick={blocker.reset}>
            {t('discard.cancel')}
          </button>
          <button type="button" className="button" onClick={blocker.proceed}>
            {t('discard.confirm')}
          </button>
        </div>
      </div>
    </dialog>
  );
}
