import type { Chart, Primitive } from '@/src/shared/charts/chart';
import { escapeMarkup } from '@/src/shared/format/escape-markup';

type Attributes = Record<string, string | number | undefined>;

const ATTRIBUTE_NAMES: Record<string, string> = {
  fillOpacity: 'fill-opacity',
  fontSize: 'font-size',
  fontWeight: 'font-weight',
  strokeDasharray: 'stroke-dasharray',
  strokeWidth: 'stroke-width',
  textAnchor: 'text-anchor',
};

function renderElement(name: string, attributes: Attributes, content = ''): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) => {
    if (value === undefined) return '';
    const valueText =
      typeof value === 'number' ? Math.round(value * 100) / 100 : escapeMarkup(value);
    return ` ${ATTRIBUTE_NAMES[key] ?? key}="${valueText}"`;
  });
  return `<${name}${attributeTexts.join('')}>${content}</${name}>`;
}

function renderPrimitive(primitive: Primitive): string {
  if (primitive.kind === 'text') {
    const { kind, text, ...attributes } = primitive;
    return renderElement(kind, attributes, escapeMarkup(text));
  }
  const { kind, ...attributes } = primitive;
  return renderElement(kind, attributes);
}

/** Returns a standalone SVG element with all text escaped, for the report and the panel. */
export function renderChartSvg({ width, height, primitives, summary }: Chart): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    role: 'img',
    'aria-label': summary,
    width,
    height,
    viewBox: `0 0 ${width} ${height}`,
    'font-family': 'Inter, Helvetica, Arial, sans-serif',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return renderElement('svg', attributes, primitives.map(renderPrimitive).join(''));
}
