.subscription-heading {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 12px;
}

.subscription-state {
  padding: 4px 10px;
  border-radius: var(--radius-round);
  background: var(--error-container);
  color: var(--error);
  font: var(--font-detail);
  font-weight: 700;
  white-space: nowrap;
}

.subscription-state:is(.active, .pending, .cancelled) {
  background: var(--primary-container);
  color: var(--primary);
}
