import {type SchemaForm, useSchemaForm} from 'components/form/useSchemaForm';
import {useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {type Outcome, type Request, useRequest} from 'store/requests';
import type * as z from 'zod';

interface RequestForm<Input extends FieldValues, Payload, Value> {
  form: SchemaForm<Input, Payload>;
  submit: () => void;
  pending: boolean;
  /** Of the latest submission. */
  outcome: Outcome<Value> | null;
}

/** A form whose parsed values are a request's payload, and which shows its refusal. */
export function useRequestForm<Input extends FieldValues, Payload, Value>(
  request: Request<Payload, Value>,
  schema: z.ZodType<NoInfer<Payload>, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): RequestForm<Input, Payload, Value> {
  const [send, pending] = useRequest(request);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const refusal = outcome?.ok === false ? outcome.error : null;
  const form = useSchemaForm(schema, defaultValues, refusal);
  const submit = form.submit(async (payload) => {
    if (!pending) {
      setOutcome(null);
      setOutcome(await send(payload));
    }
  });
  return {form, submit, pending, outcome};
}
