import { groupByDay } from './groupByDay';

function listLabels(dates: string[]) {
  const items = dates.map((date, index) => ({ id: String(index), date }));
  return groupByDay(items, (item) => item.date, '2020-03-09').map((entry) =>
    entry.kind === 'heading' ? entry.label : 'row',
  );
}

it('puts a heading above each day', () => {
  const labels = listLabels(['2020-03-09', '2020-03-08', '2020-03-08', '2020-03-06']);

  expect(labels).toEqual(['Today', 'row', 'Yesterday', 'row', 'row', 'Friday, Mar 6, 2020', 'row']);
});

it('repeats no heading when stores in different time zones alternate between dates', () => {
  const labels = listLabels(['2020-03-09', '2020-03-08', '2020-03-09', '2020-03-08']);

  expect(labels).toEqual(['Today', 'row', 'Yesterday', 'row', 'row', 'row']);
});

it('lists a store that has already passed midnight under "Today"', () => {
  expect(listLabels(['2020-03-10', '2020-03-09'])).toEqual(['Today', 'row', 'row']);
});
