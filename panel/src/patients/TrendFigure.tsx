import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import type { TrendResult } from '@/src/clinical/trend/build-trend';
import { buildTrendChart } from '@/src/shared/charts/trend-chart';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { describeTrendPoint, type TrendModel } from '@/src/shared/presentation/trend/present-trend';

export function TrendFigure({ model }: { model: TrendModel }): ReactElement {
  const { t } = useTranslation('panel');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPoint = model.points.find(({ id }) => id === selectedId);
  const notices = model.notices.map((notice) => (
    <p key={notice} className="secondary">
      {notice}
    </p>
  ));

  function formatPoint(point: TrendResult): string {
    const { title, subtitle } = describeTrendPoint(point, model.unit);
    return [title, subtitle].join(SEPARATOR);
  }

  if (model.points.length === 0) return <>{notices}</>;
  return (
    <div className="stack tight">
      <ChartFigure
        buildChart={(width) =>
          buildTrendChart({ ...model, width, height: CHART_HEIGHT_PX, selectedId })
        }
      >
        {(chart) =>
          chart.points.map(({ id, x, y }, index) => (
            <Link
              key={id}
              to={`/sessions/${id}`}
              aria-label={formatPoint(model.points[index])}
              className="trend-point"
              style={{ left: x, top: y }}
              onMouseEnter={() => setSelectedId(id)}
              onFocus={() => setSelectedId(id)}
            />
          ))
        }
      </ChartFigure>
      {selectedPoint ? (
        <p>{formatPoint(selectedPoint)}</p>
      ) : (
        <p className="secondary">{t('trend.hint')}</p>
      )}
      {notices}
    </div>
  );
}
