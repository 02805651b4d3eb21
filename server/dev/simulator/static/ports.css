.port-steps {
  display: grid;
  grid-template-columns: repeat(4, auto);
  gap: 4px;
  margin-block: 4px;
  font: var(--font-section-label);
  white-space: nowrap;
}

.port-steps li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 6px;
  border-radius: var(--radius-round);
  background: var(--primary);
}

.port-steps [aria-current] ~ li {
  color: var(--text-secondary);
}

.port-steps [aria-current] ~ li::before {
  background: var(--border);
}

.port-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
