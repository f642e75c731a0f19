export const reviewLog = {
  scopeLabel: 'Whose reviews to show',
  scopes: { mine: 'Mine', team: 'Team' },
  empty: {
    mine: 'You haven’t reviewed any alerts yet',
    team: 'No reviews yet',
    help: 'Watch an alert’s clip for 5 seconds and it is recorded here.',
    openQueue: 'Review alerts',
    datesTitle: 'No reviews on these dates',
    datesHelp: 'Try a longer date range.',
    showAllDates: 'Show all dates',
  },
} as const;
