.mode-switch {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  margin-bottom: 12px;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: var(--radius-round);
  background: var(--surface);
}

.mode-switch button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: var(--radius-round);
  background: none;
  color: var(--text-secondary);
  font-weight: 700;
}

.mode-switch [aria-selected='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

@media (width < 380px) {
  .mode-switch svg {
    display: none;
  }
}

.messenger {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.address-fields {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 4px 12px;
  padding: 12px;
}

.address-fields label {
  color: var(--text-secondary);
  font: var(--font-detail);
}

.address-fields select,
.address-fields input {
  width: 100%;
  height: 44px;
  padding-left: 12px;
  border: 0;
  border-radius: var(--radius-control);
  background-color: var(--background);
  color: var(--text);
  font: var(--font-row-title);
  text-overflow: ellipsis;
  outline-offset: -2px;
}

.address-fields .chips {
  grid-column: 1 / -1;
  flex-wrap: nowrap;
  margin-top: 4px;
}

.address-fields .chip {
  flex: auto;
  padding: 0;
}

.composer .chip {
  padding: 0 12px;
}

/* A reversed column keeps the scroll position at the newest text. */
.thread-viewport {
  display: flex;
  flex-direction: column-reverse;
  height: clamp(280px, 100vh - 590px, 480px);
  overflow-y: auto;
  border-block: 1px solid var(--border);
  background: var(--background);
  outline-offset: -2px;
}

.thread {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding: 12px;
}

.thread:has(.empty) {
  margin: auto 32px;
  text-align: center;
}

.text {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.text.sent {
  justify-items: end;
}

.text .detail {
  margin: 0 4px 4px;
}

.bubble {
  max-width: 82%;
  padding: 9px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: var(--text);
  white-space: pre-wrap;
}

.sent .bubble {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.photo img {
  display: block;
  width: 200px;
  height: 150px;
  border-radius: var(--radius-card);
  object-fit: cover;
}

.composer {
  gap: 8px;
  padding: 12px;
}

#draft-files .chip {
  background: var(--primary-container);
  color: var(--primary);
}

.composer-row {
  display: flex;
  align-items: end;
  gap: 8px;
}

.composer-row textarea {
  flex: 1;
  min-width: 0;
  max-height: 132px;
  padding: 11px 16px;
  border: 0;
  border-radius: var(--radius-card);
  background: var(--background);
  color: var(--text);
  font: var(--font-row-title);
  font-weight: 500;
  field-sizing: content;
  resize: none;
}

.messenger ::placeholder {
  color: var(--text-secondary);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-round);
  background: var(--primary-container);
  color: var(--primary);
}

.icon-button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.outcome-field {
  padding: 12px;
  border-top: 1px solid var(--border);
}
