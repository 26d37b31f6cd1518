import {type SchemaForm, useSchemaForm} from 'components/form/useSchemaForm';
import {useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {Outcome} from 'store/requests';
import type * as z from 'zod';

export interface SentForm<Input extends FieldValues, Payload, Value> {
  form: SchemaForm<Input, Payload>;
  submit: () => void;
  pending: boolean;
  /** Of the latest submission. */
  outcome: Outcome<Value> | null;
}

/** A form that is sent once at a time, and shows its refusal. `send` gives `null` if it backed out. */
export function useSentForm<Input extends FieldValues, Payload, Value>(
  schema: z.ZodType<Payload, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  send: (payload: NoInfer<Payload>) => Promise<Outcome<Value> | null>,
): SentForm<Input, Payload, Value> {
  const [pending, setPending] = useState(false);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const refusal = outcome?.ok === false ? outcome.error : null;
  const form = useSchemaForm(schema, defaultValues, refusal);
  const submit = form.submit(async (payload) => {
    if (!pending) {
      setOutcome(null);
      setPending(true);
      setOutcome(await send(payload));
      setPending(false);
    }
  });
  return {form, submit, pending, outcome};
}
