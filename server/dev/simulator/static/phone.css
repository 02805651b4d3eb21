.number-list {
  display: grid;
  gap: 8px;
  max-height: 290px;
  margin-top: 8px;
  overflow-y: auto;
}

.number-option {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.number-option:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}

.number-option input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.call-screen {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 16px;
  padding: 24px 20px;
  border-radius: var(--radius-sheet);
  background: var(--call-gradient);
  color: var(--on-brand);
  text-align: center;
}

.call-screen .detail {
  color: var(--on-brand-secondary);
}

.call-screen :focus-visible {
  outline-color: var(--accent);
}

.call-status {
  padding: 8px 16px;
  border-radius: var(--radius-card);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
}

.call-status[data-tone='connected'] {
  background: var(--answer);
  color: var(--on-brand);
}

.call-status[data-tone='recording'] {
  background: var(--hang-up);
  color: var(--on-brand);
}

.call-status[data-tone='ended'] {
  background: var(--call-control);
  color: var(--on-brand);
}

.call-context {
  display: grid;
  align-content: center;
  gap: 8px;
  min-height: 56px;
}

.menu-options,
.voicemail-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 12px;
}

.voicemail-actions {
  gap: 8px;
}

.menu-options {
  color: var(--on-brand-secondary);
  font: var(--font-detail);
}

.menu-options b {
  margin-right: 4px;
  color: var(--accent);
}

.call-digits {
  color: var(--on-brand-secondary);
  font-variant-numeric: tabular-nums;
}

.call-digits:empty {
  display: none;
}

.call-error {
  color: var(--accent);
  font: var(--font-detail);
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, 64px);
  gap: 12px 20px;
}

.keypad button,
.hang-up {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: var(--radius-round);
  background: var(--call-control);
  font: var(--font-keypad);
}

.hang-up {
  background: var(--hang-up);
}

.hang-up svg {
  width: 30px;
  height: 30px;
}
