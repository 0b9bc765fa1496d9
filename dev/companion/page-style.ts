import { colors, radii, sizes, spacing, tones } from '@/src/shared/theme/tokens';

export const PAGE_STYLE = `
  body { max-width: ${sizes.contentMaxWidth}px; margin: auto; padding: ${spacing.large}px;
    background: ${colors.canvas}; color: ${colors.text}; font: 15px/22px system-ui, sans-serif; }
  main, section { display: grid; grid-template-columns: 100%; gap: ${spacing.compact}px; }
  h1, h2, p, ul { margin: 0; overflow-wrap: anywhere; }
  h2 { font-size: 18px; }
  p { color: ${colors.textSecondary}; }
  ul { padding-left: ${spacing.large}px; }
  section { padding: ${spacing.medium}px; border: 1px solid ${colors.border};
    border-radius: ${radii.card}px; background: ${colors.card}; }
  form { display: flex; flex-wrap: wrap; align-items: end; gap: ${spacing.small}px; }
  label { display: grid; grid-template-columns: 100%; flex: 1 200px; min-width: 0; font-weight: 600; }
  input, select, button { box-sizing: border-box; min-height: ${sizes.touchTarget}px;
    padding: 0 ${spacing.compact}px; border: 1px solid ${colors.outline};
    border-radius: ${radii.control}px; background: ${colors.card}; font: inherit; font-weight: 400; }
  button { color: ${colors.primary}; font-weight: 700; cursor: pointer; }
  button:hover { background: ${colors.tintStrong}; }
  [role='status'] { padding: ${spacing.compact}px; border-radius: ${radii.control}px;
    background: ${tones.info.background}; color: ${colors.info}; }
`;
