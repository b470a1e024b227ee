import type { ComponentChildren } from 'preact';

interface Parent {
  children?: ComponentChildren;
}

export type Tone = 'gain' | 'loss' | 'warning' | 'muted';

/** A page's title, with its actions as children. */
export const Heading = ({ title, children }: Parent & { title: string }) => (
  <div class="heading">
    <h1 dir="auto">{title}</h1>
    <div class="row">{children}</div>
  </div>
);

export const Badge = ({ tone, children }: Parent & { tone: Tone }) => (
  <span class={`badge ${tone}`}>{children}</span>
);

export const Notice = ({ tone, children }: Parent & { tone: Tone }) => (
  <div class={`notice ${tone}`} role={tone === 'loss' ? 'alert' : 'status'}>
    {children}
  </div>
);

interface TableProps extends Parent {
  label: string;
  columns: string[];
  /** Headings of the columns of figures, which come last. Their cells take the class `figure`. */
  figures?: string[];
}

export const Table = ({ label, columns, figures = [], children }: TableProps) => (
  <div class="card table" role="region" aria-label={label} tabIndex={0}>
    <table>
      <thead>
        <tr>
          {[...columns, ...figures].map((column) => (
            <th scope="col" class={figures.includes(column) ? 'figure' : undefined}>
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  </div>
);
