import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/panel/src/layout/BrandPage';
import { Banner } from '@/panel/src/ui/Banner';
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
  const { t } = useTranslation('auth');

  return (
    <BrandPage title={title} subtitle={subtitle}>
      <form noValidate className="card leading stack" onSubmit={onSubmit}>
        {children}
        {request.error && (
          <Banner tone="danger" text={t(`failure.${getAuthFailure(request.error)}`)} />
        )}
        <button className="button primary" disabled={request.isPending}>
          {submitLabel}
        </button>
        <button type="button" className="button text" onClick={link.onClick}>
          {link.label}
        </button>
      </form>
    </BrandPage>
  );
}
