const MAX_BAR_COUNT = 31;
const DAY_MS = 24 * 60 * 60 * 1000;

function countDaysBetween(firstDate, secondDate) {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/**
 * Returns one `{from, to, netMinor}` per day from `from` to `to`, oldest first. In a range of
 * more than MAX_BAR_COUNT days each bar covers several days, and the first bar may cover fewer.
 *
 * @param {{date: string, netMinor: number}[]} days The days that have payments.
 */
export function buildChartBars(days, { from, to }, { addToDate }) {
  const dayCount = countDaysBetween(from, to) + 1;
  const daysPerBar = Math.ceil(dayCount / MAX_BAR_COUNT);
  const barCount = Math.ceil(dayCount / daysPerBar);
  return Array.from({ length: barCount }, (_, index) => {
    const lastDate = addToDate(to, (index + 1 - barCount) * daysPerBar);
    const firstDate = index === 0 ? from : addToDate(lastDate, 1 - daysPerBar);
    const netMinor = days
      .filter(day => day.date >= firstDate && day.date <= lastDate)
      .reduce((sum, day) => sum + day.netMinor, 0);
    return { from: firstDate, to: lastDate, netMinor };
  });
}
