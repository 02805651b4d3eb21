body {
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1,
h3 {
  font: var(--font-title);
}

h2 {
  margin: 0 4px 8px;
  color: var(--text-secondary);
  font: var(--font-section-label);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.detail,
.empty {
  color: var(--text-secondary);
  font: var(--font-detail);
}

.page-width {
  max-width: 1000px;
  margin: 0 auto;
  padding: 0 20px;
}

.page-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.header-content {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 12px;
}

.banner {
  padding: 12px 20px;
  background: var(--warning-container);
  color: var(--warning);
  text-align: center;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding-block: 20px 32px;
}

.panels,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}

.stack {
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card.list {
  padding-block: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-height: 56px;
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  display: grid;
  flex: 1 1 140px;
}

.row-title {
  font: var(--font-row-title);
}

.row-actions {
  display: flex;
  gap: 8px;
}

.code {
  color: var(--primary);
  font: var(--font-title);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
  user-select: all;
}

.steps {
  display: grid;
  gap: 12px;
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: var(--radius-round);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 800;
}

#outbound-section {
  padding-top: 20px;
}

#outbound-calls {
  border-color: var(--accent);
}

.fault-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px;
}

.fault-form .button {
  grid-column: 1 / -1;
}

.fault-list .row {
  padding-bottom: 0;
  border: 0;
}

.fault-list .row-title {
  color: var(--error);
}

@media (width < 800px) {
  .columns:has(#call-screen:not([hidden]), #call-panel[hidden]) .hint-section {
    display: none;
  }

  .row-actions {
    flex-basis: 100%;
  }

  .row-actions .button {
    flex: 1;
    padding: 0;
  }
}

@media (width >= 800px) {
  .columns {
    grid-template: auto 1fr / 400px minmax(0, 1fr);
    column-gap: 32px;
  }

  .phone-section {
    grid-area: 1 / 1 / span 2;
  }
}
