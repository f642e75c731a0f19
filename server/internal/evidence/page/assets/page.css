body {
  max-width: 1200px;
  margin: 0 auto;
  padding: clamp(16px, 2.4vw, 28px) clamp(16px, 4vw, 40px);
}
.report {
  max-width: 820px;
}
footer {
  margin-top: 20px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
  margin-bottom: 24px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: auto;
  font-size: 1.125rem;
  font-weight: 700;
}
.brand img {
  border-radius: 11px;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-primary);
  font-weight: 700;
  text-decoration: none;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  opacity: 0.7;
}
.note {
  margin-top: 14px;
  padding: 14px;
  border-radius: 16px;
  background: var(--primary-container);
  white-space: pre-wrap;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin-top: 14px;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border-subtle);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 4%);
}
.card > h2 {
  padding: 12px 14px 8px;
}
.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 11px 14px;
  border-top: 1px solid var(--border-subtle);
}
.card > .row:first-child {
  border-top: 0;
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
.row-text.inline {
  flex-flow: row wrap;
  align-items: center;
  gap: 4px 8px;
}
.row-end {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 2px;
  white-space: nowrap;
}
.amount {
  color: var(--flag-text, inherit);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  white-space: nowrap;
}
.total .amount {
  font-size: 1rem;
  font-weight: 800;
}
.receipt-line {
  align-items: flex-start;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 9px;
  border-radius: 99px;
  background: var(--flag-fill);
  color: var(--flag-text);
  font-size: 0.6875rem;
  font-weight: 700;
  white-space: nowrap;
}
.icon-tile,
.event-icon {
  display: grid;
  flex: none;
  place-items: center;
}
.icon-tile {
  width: 2.4em;
  height: 2.4em;
  border-radius: 0.75em;
  background: var(--primary-container);
  color: var(--primary-text);
  font-size: 1rem;
}
.event-icon {
  width: 28px;
  height: 28px;
  border: 1.5px solid var(--flag-text, transparent);
  border-radius: 50%;
  background: var(--flag-fill, var(--border));
  color: var(--flag-text, inherit);
  font-size: 12px;
}
.warning {
  background: var(--primary-container);
  color: var(--primary-text);
  font-size: 0.75rem;
}

.summary {
  display: grid;
  grid-template-columns: 4fr 5fr;
  gap: 12px;
  padding: 14px;
}
.summary dd {
  font-weight: 700;
}
.summary .caption {
  display: block;
}

.stills {
  display: none;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.report .stills:not(:empty) {
  display: grid;
}
.stills img {
  display: block;
  max-width: 100%;
  max-height: 260px;
  margin-bottom: 4px;
  border-radius: 12px;
}

.files {
  margin-top: 12px;
}
.files .row {
  align-items: flex-start;
}
.files .caption code {
  color: var(--text-primary);
  white-space: nowrap;
}
.file {
  margin-top: 4px;
  padding: 7px 10px;
  border-radius: 10px;
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.file b,
.journal-event b {
  color: var(--text-primary);
}
.hash {
  display: block;
  user-select: all;
}

.error {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 460px;
  margin: 14vh auto 0;
  padding: 40px 28px;
  text-align: center;
}
.error .icon-tile {
  margin-bottom: 8px;
  font-size: 1.625rem;
}
.error h1 {
  font-size: 1.375rem;
}

@media screen and (max-width: 479px) {
  .page-header .primary {
    width: 100%;
  }
}

@media screen and (max-width: 359px) {
  .journal-event > .icon {
    display: none;
  }
}

@media screen and (min-width: 900px) {
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 400px;
    align-items: start;
    gap: 20px;
  }
  .player {
    position: sticky;
    top: 16px;
  }
  .columns + .files ul {
    display: flex;
    flex-wrap: wrap;
  }
  .columns + .files li {
    flex: 1 1 50%;
  }
}
