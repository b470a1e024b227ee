import { Notice } from '../../../admin/parts';
import type { Form } from '../form';

interface FieldProps<Name> {
  name: Name;
  hint?: string;
  type?: 'text' | 'numeric' | 'date' | 'datetime-local' | 'long' | 'file';
  accept?: string;
  /** Makes it a menu, of values and their labels. */
  options?: Record<string, string>;
}

/** The controls of one form, filled with what was typed and with each fault beside its field. */
export function fieldsOf<Name extends string>(
  { values, faults }: Form,
  labels: Record<Name, string>,
) {
  const faultOf = (name: string) => `${labels[name as Name] ?? name}: ${faults[name]}.`;

  function Control({ name, type = 'text', accept, options }: FieldProps<Name>) {
    const value = String(values[name] ?? '');
    const shared = {
      id: name,
      name,
      'aria-invalid': name in faults,
      'aria-describedby': `${name}-note`,
    };
    if (options)
      return (
        <select {...shared}>
          {Object.entries(options).map(([option, label]) => (
            <option value={option} selected={option === value}>
              {label}
            </option>
          ))}
        </select>
      );
    if (type === 'file') return <input {...shared} type="file" accept={accept} />;
    if (type === 'long') return <textarea {...shared} dir="auto" rows={3} value={value} />;
    if (type === 'numeric') return <input {...shared} inputMode="numeric" value={value} />;
    if (type === 'text') return <input {...shared} dir="auto" value={value} />;
    return <input {...shared} type={type} value={value} />;
  }

  const Field = (props: FieldProps<Name>) => (
    <div class="field">
      <label for={props.name}>{labels[props.name]}</label>
      <Control {...props} />
      <div id={`${props.name}-note`} class="field">
        {props.name in faults && <small class="loss">{faultOf(props.name)}</small>}
        {props.hint && <small>{props.hint}</small>}
      </div>
    </div>
  );

  const Choice = ({
    name,
    value = 'on',
    label = labels[name],
  }: {
    name: Name;
    value?: string;
    label?: string;
  }) => (
    <label class="choice">
      <input
        type="checkbox"
        name={name}
        value={value}
        checked={[values[name]].flat().includes(value)}
      />
      {label}
    </label>
  );

  const Faults = () =>
    Object.keys(faults).length === 0 ? null : (
      <Notice tone="loss">
        <strong>Nothing was saved. Correct these fields:</strong>
        <ul>
          {Object.keys(labels)
            .filter((name) => name in faults)
            .map((name) => (
              <li>
                <a href={`#${name}`}>{faultOf(name)}</a>
              </li>
            ))}
        </ul>
      </Notice>
    );

  return { Field, Choice, Faults };
}
