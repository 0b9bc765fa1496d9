button,
input,
select {
  color: inherit;
  font: inherit;
}

button,
select {
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-touchTarget);
  padding-inline: var(--spacing-large);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-control);
  background: var(--color-card);
  color: var(--color-primary);
  font-weight: 700;
  white-space: nowrap;
}

.button.danger {
  border-color: var(--color-danger);
  background: var(--color-danger);
  color: var(--color-onPrimary);
}

.button.text {
  padding-inline: var(--spacing-compact);
  border: none;
  background: none;
}

.button:hover {
  background: var(--color-tint);
  text-decoration: none;
}

.button.primary {
  border: none;
  background: var(--color-primary);
  color: var(--color-onPrimary);
}

.button.primary:hover {
  background: var(--color-primaryPressed);
}

button.button:disabled,
button.button:disabled:hover {
  background: var(--color-disabled);
  color: var(--color-textSecondary);
  cursor: default;
}

.input {
  width: 100%;
  min-height: var(--size-touchTarget);
  padding-inline: var(--spacing-compact);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  background: var(--color-card);
  font-size: var(--font-input);
}

.input::placeholder {
  color: var(--color-textSecondary);
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-tiny);
}

.field label,
legend {
  padding: 0;
  font-size: var(--font-label);
  font-weight: 600;
}

.field-error {
  color: var(--color-danger);
  font-size: var(--font-secondary);
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(14rem, 30%), 1fr));
  gap: var(--spacing-medium);
}

.filters {
  display: grid;
  grid-template-columns: minmax(0, 28rem) minmax(0, 14rem);
  gap: var(--spacing-medium);
}

fieldset {
  margin: 0;
  padding: 0;
  border: none;
}

.checkbox {
  display: inline-flex;
  align-items: center;
  gap: var(--spacing-small);
  min-height: var(--size-touchTarget);
  margin-right: var(--spacing-large);
  cursor: pointer;
}

.checkbox input {
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--color-primary);
}

.segmented-control {
  display: flex;
  width: fit-content;
  padding: var(--spacing-tiny);
  border-radius: var(--radius-card);
  background: var(--color-track);
}

.segmented-control button {
  padding: var(--spacing-small) var(--spacing-medium);
  border: none;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-textSecondary);
  font-size: var(--font-label);
  font-weight: 600;
}

.segmented-control button[aria-pressed='true'] {
  background: var(--color-card);
  color: var(--color-primary);
}

progress {
  width: 100%;
  accent-color: var(--color-primary);
}
