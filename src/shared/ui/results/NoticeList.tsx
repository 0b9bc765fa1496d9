import type { ReactElement } from 'react';

import type { NoticeModel } from '@/src/shared/presentation/display-models';
import { Banner } from '@/src/shared/ui/Banner';

export function NoticeList({ notices }: { notices: readonly NoticeModel[] }): ReactElement[] {
  return notices.map(({ text, tone }) => <Banner key={text} tone={tone} message={text} />);
}
