// Primitives use SVG's element and attribute names, so a renderer passes them through unchanged.

export type Paint = {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
};

export type TextPrimitive = {
  kind: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fill: string;
  fontSize: number;
  fontWeight: 400 | 600;
  textAnchor: 'start' | 'middle' | 'end';
};

export type Primitive =
  | (Paint & { kind: 'path'; d: string })
  | (Paint & { kind: 'line'; x1: number; y1: number; x2: number; y2: number })
  | (Paint & { kind: 'rect'; x: number; y: number; width: number; height: number; rx?: number })
  | (Paint & { kind: 'circle'; cx: number; cy: number; r: number })
  | TextPrimitive;

/** In pixels from the chart's top left corner. */
export type Position = { x: number; y: number };
export type Bounds = { left: number; right: number; top: number; bottom: number };

export type Chart = {
  width: number;
  height: number;
  /** In drawing order. */
  primitives: Primitive[];
  /** The text alternative. */
  summary: string;
};
