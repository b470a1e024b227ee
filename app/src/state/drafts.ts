import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createOwnedValue } from './storedValue';

const MAX_DRAFTS = 10;

/**
 * What is typed in a form and not yet saved, kept through a closed screen or a killed app. Each
 * draft has a `subject`, such as the id of what is being edited. `schema` takes half-typed values.
 */
export function createDrafts<Values extends FieldValues>(form: string, schema: z.ZodType<Values>) {
  const stored = createOwnedValue(`draft/${form}`, z.array(z.tuple([z.string(), schema])), []);

  const replace = (subject: string, values: Values | null) =>
    stored.change((drafts) => {
      const others = drafts.filter(([other]) => other !== subject);
      return values ? [[subject, values], ...others.slice(0, MAX_DRAFTS - 1)] : others;
    });

  /** Undefined while loading, and null if there is no draft. */
  function useDraft(subject: string): Values | null | undefined {
    return stored.useSelected(({ status, content }) =>
      status === 'loading' ? undefined : (content.find(([key]) => key === subject)?.[1] ?? null),
    );
  }

  /** Saves each change of the form as the subject's draft. */
  function useKeepDraft(subject: string, { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>) {
    useEffect(() => {
      let kept: string | undefined;
      return subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // The form also calls back on blur and submit, which must not bring a draft back.
          const text = JSON.stringify(values);
          if (name === undefined || text === kept) return;
          kept = text;
          void replace(subject, JSON.parse(text));
        },
      });
    }, [subject, subscribe]);
  }

  return { useDraft, useKeepDraft, discard: (subject: string) => replace(subject, null) };
}
