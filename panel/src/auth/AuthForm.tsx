import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/panel/src/ui/Banner';
import { Logo } from '@/panel/src/ui/Logo';
import { getAuthFailure } from '@/src/lib/firebase/auth-failure';

type AuthFormProps = Pick<ComponentProps<'form'>, 'onSubmit'> & {
  title: string;
  subtitle: string;
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  link: { label: string; onClick: () => void };
  children: ReactNode;
};

/** The page around the fields of the sign-in and password reset forms. */
export function AuthForm({
  title,
  subtitle,
  submitLabel,
  request,
  link,
  onSubmit,
  children,
}: AuthFormProps): ReactElement {
  const { t } = useTranslation(['panel', 'auth']);

  return (
    <main className="brand-page">
      <title>{t('documentTitle', { title })}</title>
      <header>
        <Logo />
        <h1>{title}</h1>
        <p className="secondary">{subtitle}</p>
      </header>
      <form noValidate className="card leading stack" onSubmit={onSubmit}>
        {children}
        {request.error && (
          <Banner tone="danger" text={t(`auth:failure.${getAuthFailure(request.error)}`)} />
        )}
        <button className="button primary" disabled={request.isPending}>
          {submitLabel}
        </button>
        <button type="button" className="button text" onClick={link.onClick}>
          {link.label}
        </button>
      </form>
    </main>
  );
}
