import type { ComponentChildren } from 'preact';
import { Heading, Table } from '../../../admin/parts';
import type { Campaign } from '../../campaigns';
import type { Form } from '../form';
import { adPath, campaignPath, REPORT_PATH } from '../paths';
import { totalOf, totalsBy, type Report, type ReportRow } from '../totals';
import { formatCount, formatRate, LANGUAGE_NAMES } from '../wording';
import { DailyChart } from './DailyChart';
import { fieldsOf } from './fields';
import { Goal } from './standing';

const LABELS = { from: 'First day', to: 'Last day', campaignId: 'Campaign', language: 'Language' };

const REFUSALS: Record<Report['refusals'][number]['reason'], string> = {
  malformed: 'Could not be read',
  'unknown-ad': 'Unknown ad',
  'too-old': 'Too old',
  'in-future': 'Dated in the future',
  flood: 'Too many from one reader',
};

const figuresOf = (total: ReturnType<typeof totalOf>) => ({
  Served: formatCount(total.served),
  Viewable: formatCount(total.viewable),
  'Viewable rate': formatRate(total.viewableRate),
  Clicks: formatCount(total.clicks),
  'Click rate': formatRate(total.clickRate),
  Hides: formatCount(total.hides),
  Reports: formatCount(total.reports),
});

interface BreakdownProps {
  title: string;
  totals: ReportRow[];
  columns: Record<string, (row: ReportRow) => ComponentChildren>;
}

const Breakdown = ({ title, totals, columns }: BreakdownProps) => (
  <>
    <h2>{title}</h2>
    <Table
      label={title}
      columns={Object.keys(columns)}
      figures={Object.keys(figuresOf(totalOf([])))}
    >
      {totals.map((row) => (
        <tr>
          {Object.values(columns).map((cell) => (
            <td>{cell(row)}</td>
          ))}
          {Object.values(figuresOf(row)).map((figure) => (
            <td class="figure">{figure}</td>
          ))}
        </tr>
      ))}
    </Table>
  </>
);

type Result = Report & { from: string; to: string };

function Figures({ result, all }: { result: Result; all: Campaign[] }) {
  const { rows } = result;
  const Language = (row: ReportRow) => LANGUAGE_NAMES[row.language];
  return (
    <>
      <dl class="card columns tiles" aria-label="Totals">
        {Object.entries(figuresOf(totalOf(rows))).map(([term, figure]) => (
          <div>
            <dt>
              <small>{term}</small>
            </dt>
            <dd>{figure}</dd>
          </div>
        ))}
      </dl>
      <DailyChart {...result} />
      <Breakdown
        title="By campaign"
        totals={totalsBy(rows, 'campaignId')}
        columns={{
          Campaign: (row) => (
            <a href={campaignPath(row.campaignId)}>
              <bdi>{row.campaignName}</bdi>
            </a>
          ),
          'Goal, over all days': (row) => {
            const campaign = all.find(({ id }) => id === row.campaignId);
            return campaign && <Goal campaign={campaign} />;
          },
        }}
      />
      <Breakdown
        title="By ad"
        totals={totalsBy(rows, 'adId')}
        columns={{
          Ad: (row) => (
            <>
              <a href={adPath(row.campaignId, row.adId)}>
                <bdi>{row.title}</bdi>
              </a>
              <small>
                <bdi>{row.campaignName}</bdi>
              </small>
            </>
          ),
          Language,
        }}
      />
      <Breakdown title="By language" totals={totalsBy(rows, 'language')} columns={{ Language }} />
      <Breakdown
        title="By day"
        totals={totalsBy(rows, 'day').reverse()}
        columns={{ 'Day (UTC)': ({ day }) => day }}
      />
    </>
  );
}

const Refusals = ({ refusals }: Report) => (
  <>
    <h2>Refused events, of all campaigns</h2>
    <Table label="Refused events" columns={['Day (UTC)', 'Reason']} figures={['Events']}>
      {refusals.toReversed().map(({ day, reason, count }) => (
        <tr>
          <td>{day}</td>
          <td>{REFUSALS[reason]}</td>
          <td class="figure">{formatCount(count)}</td>
        </tr>
      ))}
    </Table>
  </>
);

export function ReportPage({
  form,
  all,
  result,
}: {
  form: Form;
  all: Campaign[];
  result?: Result;
}) {
  const { Field } = fieldsOf(form, LABELS);
  const campaigns = Object.fromEntries(all.map(({ id, name }) => [id, name]));
  return (
    <>
      <form class="stack" action={REPORT_PATH}>
        <Heading title="Ad report" />
        <div class="card columns filters">
          <Field name="from" type="date" />
          <Field name="to" type="date" />
          <Field name="campaignId" options={{ '': 'All', ...campaigns }} />
          <Field name="language" options={{ '': 'All', ...LANGUAGE_NAMES }} />
          <div class="row">
            <button>Show</button>
            <button class="quiet" formaction={`${REPORT_PATH}.csv`}>
              Export CSV
            </button>
          </div>
        </div>
      </form>
      {result?.rows.length === 0 && (
        <p class="card muted">Nothing was counted. Try other days or another campaign.</p>
      )}
      {result?.rows[0] && <Figures result={result} all={all} />}
      {result?.refusals[0] && <Refusals {...result} />}
    </>
  );
}
