export const feed = {
  title: 'Alerts',
  cashierPatterns: 'Cashier patterns',
  views: { label: 'Alerts to show', all: 'All', toReview: 'To review' },
  newAlerts: '{{total}} new',
  showLatest: 'Show latest',
  empty: {
    title: 'No alerts for these filters.',
    help: 'Nothing was flagged in the last 7 days. New alerts appear here as they happen.',
    filteredHelp: 'Try a longer date range, or fewer filters.',
    clear: 'Clear filters',
    showLast30Days: 'Show last 30 days',
  },
  caughtUp: {
    title: 'All caught up',
    help: 'There is nothing left to review from the last 7 days.',
    filteredHelp: 'Nothing is left to review for these filters.',
    showAll: 'Show all alerts',
    noVideo_one: 'All caught up. {{count}} alert has no video.',
    noVideo_other: 'All caught up. {{count}} alerts have no video.',
  },
} as const;
