import { DAY, utcDate } from '@crypto-news/core/time';
import { totalsBy, type ReportRow } from '../totals';
import { formatCount } from '../wording';

const SERIES = { served: 'Served', viewable: 'Viewable', clicks: 'Clicks' };
const NAMES = ['served', 'viewable', 'clicks'] as const;

/** The least of 2, 4, 10, 20, 40, 100 and so on that holds the value, so that its half is whole. */
function axisTop(value: number) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, value)));
  return ([2, 4].find((step) => step * magnitude >= value) ?? 10) * magnitude;
}

export function DailyChart({ rows, from, to }: { rows: ReportRow[]; from: string; to: string }) {
  const days = totalsBy(rows, 'day');
  const indexOf = (day: string) => (Date.parse(day) - Date.parse(from)) / DAY;
  const length = indexOf(to) + 1;
  const top = axisTop(Math.max(...days.flatMap((day) => NAMES.map((name) => day[name]))));
  const middle = length > 2 && utcDate(Date.parse(from) + Math.floor(length / 2) * DAY);
  return (
    <figure class="card stack">
      <figcaption class="heading">
        <h2>Each day</h2>
        <span class="row">
          {NAMES.map((name) => (
            <small class={`key ${name}`}>{SERIES[name]}</small>
          ))}
        </span>
      </figcaption>
      <div class="chart">
        <div class="levels">
          {[top, top / 2, 0].map((level) => (
            <small>{formatCount(level)}</small>
          ))}
        </div>
        <svg
          viewBox={`0 0 ${length} 100`}
          preserveAspectRatio="none"
          role="img"
          aria-label="Served, viewable and clicks each day, as in the table by day"
        >
          <path d={`M0 0H${length}M0 50H${length}M0 100H${length}`} />
          {days.map((day) => (
            <g>
              <title>{`${day.day}: ${NAMES.map((name) => `${SERIES[name]} ${formatCount(day[name])}`).join(', ')}`}</title>
              {NAMES.map((name, order) => {
                const height = (100 * day[name]) / top;
                const x = indexOf(day.day) + 0.11 + order * 0.26;
                return <rect class={name} x={x} y={100 - height} width={0.26} height={height} />;
              })}
            </g>
          ))}
        </svg>
        <div class="days">
          {[from, middle, length > 1 && to].map((day) => day && <small>{day}</small>)}
        </div>
      </div>
    </figure>
  );
}
