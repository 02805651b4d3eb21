* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

svg {
  width: 22px;
  height: 22px;
  fill: currentColor;
}

ul,
ol {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  scale: 0.97;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
  scale: none;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 20px;
  border-radius: var(--radius-control);
  font: var(--font-row-title);
  font-weight: 700;
  white-space: nowrap;
}

.button.small {
  min-height: 44px;
  padding: 0 16px;
  font: var(--font-body);
  font-weight: 700;
}

.button.answer {
  background: var(--answer);
  color: var(--on-brand);
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button.destructive {
  background: var(--error-container);
  color: var(--error);
}

.button.glass {
  background: var(--call-control);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-round);
  background: var(--surface);
  color: var(--text-secondary);
  font: var(--font-detail);
  font-weight: 700;
}

.chip[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.field,
legend {
  display: grid;
  gap: 8px;
  min-width: 0;
  font: var(--font-detail);
  font-weight: 700;
}

.field input,
.field select {
  width: 100%;
  min-width: 0;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font: var(--font-row-title);
  font-weight: 500;
}

.field select,
.address-fields select {
  padding-right: 36px;
  appearance: none;
  background-image: url('/simulator/static/chevron.svg');
  background-position: right 12px center;
  background-repeat: no-repeat;
}

.error {
  color: var(--error);
  font: var(--font-detail);
}

[role='alert']:empty,
ul:empty {
  display: none;
}
