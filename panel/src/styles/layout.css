.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-medium);
  min-width: 0;
}

.stack.tight {
  gap: var(--spacing-small);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-small) var(--spacing-compact);
}

.row:empty {
  display: none;
}

.row.spread {
  justify-content: space-between;
}

.row.nowrap {
  flex-wrap: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(25rem, 100%), 1fr));
  align-items: start;
  gap: var(--spacing-medium);
}

.container {
  max-width: 72rem;
  margin-inline: auto;
  padding: var(--spacing-large);
}

.top-bar {
  border-bottom: 1px solid var(--color-border);
  background: var(--color-card);
}

.top-bar .container {
  column-gap: var(--spacing-large);
  padding-block: var(--spacing-small);
}

.top-bar nav {
  display: flex;
  flex: 1;
  gap: var(--spacing-tiny);
}

.top-bar nav a {
  padding: var(--spacing-compact) var(--spacing-medium);
  border-radius: var(--radius-control);
  color: var(--color-textSecondary);
  white-space: nowrap;
}

.top-bar nav a[aria-current] {
  background: var(--color-tintStrong);
  color: var(--color-primary);
}

.account-email {
  max-width: 26vw;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.logo {
  display: flex;
  align-items: center;
  gap: 0.45em;
  color: var(--color-primary);
  font-size: var(--font-value);
  font-weight: 700;
}

.logo svg {
  width: 1.7em;
}

.brand-page {
  display: grid;
  place-content: center;
  grid-template-columns: minmax(0, var(--size-dialogMaxWidth));
  gap: var(--spacing-large);
  min-height: 100vh;
  padding: var(--spacing-large);
  background: var(--brand-gradient);
}

.brand-page header {
  text-align: center;
}

.brand-page .logo {
  justify-content: center;
  margin-bottom: var(--spacing-large);
  font-size: var(--font-title);
}

.card {
  padding: var(--spacing-medium);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--card-shadow);
}

.card.leading {
  padding: var(--spacing-large);
  border-radius: var(--radius-leadingCard);
}

.card.narrow {
  max-width: var(--size-contentMaxWidth);
}

.placeholder {
  align-items: center;
  padding-block: var(--spacing-huge);
  text-align: center;
}

dialog.card {
  max-width: var(--size-dialogMaxWidth);
  color: inherit;
}

dialog::backdrop {
  background: var(--color-backdrop);
}
