import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type PageProps = {
  /** Shown in the browser's tab and history, so it must not name a patient. */
  title: string;
  /** Defaults to title. */
  heading?: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
};

/** After a navigation, keyboard and screen reader users continue from the new heading. */
function focusHeading(heading: HTMLHeadingElement | null): void {
  heading?.focus({ preventScroll: true });
}

export function Page({
  title,
  heading = title,
  subtitle,
  action,
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation('panel');

  return (
    <>
      <title>{t('documentTitle', { title })}</title>
      <header className="row spread nowrap">
        <div>
          <h1 ref={focusHeading} tabIndex={-1}>
            {heading}
          </h1>
          {subtitle && <p className="secondary user-text">{subtitle}</p>}
        </div>
        {action}
      </header>
      {children}
    </>
  );
}
