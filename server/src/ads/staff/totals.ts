import { withRates, type queryReport } from '../report';

export type Report = Awaited<ReturnType<typeof queryReport>>;
export type ReportRow = Report['rows'][number];

/** Rates come from the summed counts: an average of rates would weigh a quiet day like a busy one. */
export function totalOf(rows: ReportRow[]) {
  const sum = (figure: 'served' | 'viewable' | 'clicks' | 'hides' | 'reports') =>
    rows.reduce((total, row) => total + row[figure], 0);
  return withRates({
    served: sum('served'),
    viewable: sum('viewable'),
    clicks: sum('clicks'),
    hides: sum('hides'),
    reports: sum('reports'),
  });
}

export function totalsBy(rows: ReportRow[], key: 'day' | 'campaignId' | 'adId' | 'language') {
  const groups = new Map<string, { first: ReportRow; members: ReportRow[] }>();
  for (const row of rows) {
    const group = groups.get(row[key]) ?? { first: row, members: [] };
    group.members.push(row);
    groups.set(row[key], group);
  }
  return [...groups.values()].map(({ first, members }) => ({ ...first, ...totalOf(members) }));
}
