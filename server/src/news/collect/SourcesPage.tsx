import { isoTime } from '@crypto-news/core/time';
import { Badge, Heading, Notice, Table } from '../../admin/parts';
import type { SourceWithHealth } from './health';

// In the order of the table: what needs attention comes first.
const STATES = [
  { label: 'Failing', tone: 'loss', holds: (s: SourceWithHealth) => Boolean(s.health?.error) },
  { label: 'Not tried yet', tone: 'muted', holds: (s: SourceWithHealth) => !s.health },
  { label: 'Working', tone: 'gain', holds: (s: SourceWithHealth) => s.health?.error === null },
] as const;

const minuteOf = (time?: Date | null) =>
  time ? isoTime(time.getTime()).slice(0, 16).replace('T', ' ') : '–';

function Row({ source, state }: { source: SourceWithHealth; state: (typeof STATES)[number] }) {
  const { name, homeUrl, feedUrl, language, kind, health } = source;
  return (
    <tr>
      <td>
        <a href={homeUrl} dir="auto">
          {name}
        </a>{' '}
        <span class="muted">{`${language} · ${kind}`}</span>
        <small>{feedUrl}</small>
      </td>
      <td>
        <Badge tone={state.tone}>{state.label}</Badge>
        {health?.error && <small>{health.error}</small>}
      </td>
      <td class="figure">{health?.failures ?? '–'}</td>
      <td class="figure">{health?.itemCount ?? '–'}</td>
      <td class="figure">{minuteOf(health?.succeededAt)}</td>
      <td class="figure">{minuteOf(health?.dueAt)}</td>
    </tr>
  );
}

export function SourcesPage(props: { sources: SourceWithHealth[]; isSample: boolean }) {
  const groups = STATES.map((state) => ({ state, sources: props.sources.filter(state.holds) }));
  return (
    <>
      <Heading title="Sources">
        {groups.map(({ state, sources }) => (
          <Badge tone={state.tone}>{`${state.label}: ${sources.length}`}</Badge>
        ))}
      </Heading>
      {props.isSample && (
        <Notice tone="warning">
          The server was started with --sample, so it collects nothing.
        </Notice>
      )}
      <p class="muted">To add a source, add a row to the sources file and restart the server.</p>
      {props.sources.length > 0 && (
        <Table
          label="Sources"
          columns={['Source', 'State']}
          figures={['Failures in a row', 'Items', 'Last success (UTC)', 'Next try (UTC)']}
        >
          {groups.map(({ state, sources }) =>
            sources.map((source) => <Row source={source} state={state} />),
          )}
        </Table>
      )}
    </>
  );
}
