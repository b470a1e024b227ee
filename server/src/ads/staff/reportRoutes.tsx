import { DAY, utcDate } from '@crypto-news/core/time';
import { stringify } from 'csv-stringify/sync';
import { invalidField } from '../../http/errors';
import { loadCampaigns } from '../campaigns';
import { queryReport, reportQuerySchema } from '../report';
import type { Desk } from './desk';
import { readForm, valuesSchema, type Values } from './form';
import { ReportPage } from './pages/ReportPage';
import { REPORT_PATH } from './paths';
import type { ReportRow } from './totals';

const USUAL_DAYS = 30;
const MOST_DAYS = 366;

const CSV_COLUMNS: (keyof ReportRow)[] = [
  'day',
  'campaignName',
  'campaignId',
  'title',
  'adId',
  'language',
  'served',
  'viewable',
  'clicks',
  'hides',
  'reports',
  'viewableRate',
  'clickRate',
];

const filterSchema = reportQuerySchema
  .required({ from: true, to: true })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before the first day' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MOST_DAYS * DAY, {
    path: ['to'],
    error: `must be within ${MOST_DAYS} days of the first day`,
  });

const toCsv = (rows: ReportRow[]) =>
  stringify(rows, {
    columns: CSV_COLUMNS,
    header: true,
    // Without the mark, Excel misreads Russian and Arabic.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { number: (value) => String(Number(value.toFixed(6))) },
  });

export function addReportRoutes({ staff, sendPage, db, clock }: Desk) {
  const options = { schema: { querystring: valuesSchema } };

  const readFilter = (query: Values) =>
    readForm(filterSchema, {
      from: utcDate(clock.now() - (USUAL_DAYS - 1) * DAY),
      to: utcDate(clock.now()),
      ...Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')),
    });

  staff.get(REPORT_PATH, options, async ({ query }, reply) => {
    const { data, form } = readFilter(query);
    const result = data && { ...data, ...(await queryReport(db, data)) };
    const page = <ReportPage form={form} all={await loadCampaigns(db)} result={result} />;
    return sendPage(reply.code(data ? 200 : 400), 'Ad report', page);
  });

  staff.get(`${REPORT_PATH}.csv`, options, async ({ query }, reply) => {
    const { data, form } = readFilter(query);
    if (!data) throw invalidField(...(Object.entries(form.faults)[0] ?? ['query', 'is not valid']));
    const { rows } = await queryReport(db, data);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="ads-${data.from}-to-${data.to}.csv"`)
      .send(toCsv(rows));
  });
}
