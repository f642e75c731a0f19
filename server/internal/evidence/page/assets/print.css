@page {
  margin: 14mm;
}

@media print {
  :root {
    --background: #ffffff;
    --border-subtle: #d1d5db;
    font-size: 14px;
  }
  body,
  .report {
    max-width: none;
    padding: 0;
  }
  .button,
  .player,
  .journal-event > .icon {
    display: none;
  }
  .page-header {
    margin-bottom: 14px;
  }
  .stills:not(:empty) {
    display: grid;
  }
  .card,
  .note {
    overflow: visible;
    border: 1px solid var(--border-subtle);
    border-radius: 8px;
    box-shadow: none;
  }
  .row {
    padding-block: 5px;
  }
  .journal-event .row-text,
  .journal-event .row-end {
    flex-flow: row wrap;
    align-items: baseline;
    gap: 0 12px;
  }
  .clip-position {
    margin-left: auto;
  }
  .row,
  figure,
  .summary,
  .files,
  footer {
    break-inside: avoid;
  }
  h2 {
    break-after: avoid;
  }
  .total ~ .row {
    break-before: avoid;
  }
}
