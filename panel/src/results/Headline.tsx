import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/panel/src/ui/Badge';
import { Banner } from '@/panel/src/ui/Banner';
import { GradeBadge } from '@/panel/src/ui/GradeBadge';
import type { HeadlineModel, NoticeModel } from '@/src/shared/presentation/display-models';

type HeadlineProps = { headline: HeadlineModel; notices: NoticeModel[]; comment: string | null };

/** The leading card of a result, with the notices that qualify it and the clinician's comment. */
export function Headline({ headline, notices, comment }: HeadlineProps): ReactElement {
  const { t } = useTranslation(['results', 'panel']);
  const { title, sentences, badges, grade } = headline;

  return (
    <>
      <section className="card leading headline row spread nowrap">
        <div className="stack tight">
          <h2>{title}</h2>
          <p className="secondary">{sentences.join(' ')}</p>
          <div className="row">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </div>
        </div>
        {grade && (
          <div className="stack tight">
            <GradeBadge grade={grade} />
            <p className="caption">{t('grade.overall')}</p>
          </div>
        )}
      </section>
      {notices.map((notice, index) => (
        <Banner key={index} {...notice} />
      ))}
      {comment && (
        <section className="card stack tight">
          <h3>{t('panel:result.comment')}</h3>
          <p className="comment user-text">{comment}</p>
        </section>
      )}
    </>
  );
}
