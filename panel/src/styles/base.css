* {
  box-sizing: border-box;
}

body {
  margin: 0;
  /* Scroll anchoring would move a restored scroll position as the content above it loads. */
  overflow-anchor: none;
  background: var(--color-canvas);
  color: var(--color-text);
  font:
    var(--font-body) / 1.45 'Inter Variable',
    sans-serif;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: var(--font-title);
  line-height: 1.25;
  overflow-wrap: anywhere;
}

h2 {
  font-size: var(--font-section);
}

h3 {
  font-size: var(--font-cardTitle);
}

a {
  color: var(--color-primary);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.secondary {
  color: var(--color-textSecondary);
  font-size: var(--font-secondary);
  font-weight: 400;
}

.caption {
  color: var(--color-textSecondary);
  font-size: var(--font-caption);
  font-weight: 400;
}

[data-tone='primary'] {
  background: var(--tint-primary);
  color: var(--color-primary);
}

[data-tone='success'] {
  background: var(--tint-success);
  color: var(--color-success);
}

[data-tone='warning'] {
  background: var(--tint-warning);
  color: var(--color-warning);
}

[data-tone='danger'] {
  background: var(--tint-danger);
  color: var(--color-danger);
}

[data-tone='info'] {
  background: var(--tint-info);
  color: var(--color-info);
}

[data-tone='neutral'] {
  background: var(--tint-neutral);
  color: var(--color-textSecondary);
}
