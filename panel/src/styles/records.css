table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--font-secondary);
}

th,
td {
  padding: var(--spacing-small);
  text-align: left;
}

thead th {
  color: var(--color-textSecondary);
  font-size: var(--font-smallLabel);
  font-weight: 600;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--color-border);
}

.table-card {
  position: relative;
  overflow-x: auto;
}

.record-table {
  padding-block: var(--spacing-small);
}

.record-table tbody tr {
  height: 3.6rem;
  /* Contains .row-link::after. Some Safari versions ignore position: relative on a row. */
  transform: translate(0);
}

.record-table tbody tr:hover {
  background: var(--color-tint);
}

/* Extends a row's link over the whole row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.single-line {
  white-space: nowrap;
}

.record-table .user-text {
  min-width: 6rem;
}

.user-text {
  overflow-wrap: anywhere;
}

.result-table :is(th, td) {
  padding-inline: var(--spacing-tiny);
}

.result-table :is(td, thead th) {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: normal;
}

.result-table .note {
  border-top: none;
}

.result-table .note td {
  padding-top: 0;
  text-align: left;
}

[data-emphasis] {
  font-weight: 700;
}

[data-emphasis='warning'] {
  color: var(--color-warning);
}

[data-emphasis='highlight'] {
  color: var(--color-primary);
}

.key-values div {
  display: flex;
  justify-content: space-between;
  column-gap: var(--spacing-medium);
  padding-block: var(--spacing-small);
  border-top: 1px solid var(--color-border);
  font-size: var(--font-secondary);
}

.key-values dt {
  font-weight: 600;
}

.key-values.inline dd {
  text-align: right;
}

.key-values.stacked div {
  flex-direction: column;
}

.badge {
  padding: var(--spacing-tiny) var(--spacing-compact);
  border-radius: var(--radius-pill);
  font-size: var(--font-badge);
  font-weight: 700;
  white-space: nowrap;
}

.avatar,
.grade {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.6em;
  height: 2.6em;
  font-weight: 700;
}

.avatar {
  border-radius: var(--radius-pill);
}

.grade {
  border-radius: var(--radius-control);
}

.headline h2 {
  font-size: var(--font-headline);
}

.headline .grade {
  width: 2em;
  height: 2em;
  font-size: var(--font-largeValue);
}

.headline .caption {
  text-align: center;
}

.banner,
.tile {
  padding: var(--spacing-compact) var(--spacing-medium);
  border-radius: var(--radius-control);
  font-size: var(--font-secondary);
}

.tile {
  flex: 1;
}

.tile dd {
  font-size: var(--font-value);
  font-weight: 700;
}

.comment {
  white-space: pre-wrap;
}

.chart {
  position: relative;
  overflow: hidden;
}

.chart svg {
  display: block;
  margin-inline: auto;
  font-family: inherit;
}

.trend-point {
  position: absolute;
  width: var(--spacing-large);
  height: var(--spacing-large);
  border-radius: var(--radius-pill);
  translate: -50% -50%;
}
