import type {DefaultValues, FieldValues} from 'react-hook-form';
import {type Request, useRequest} from 'store/requests';
import type * as z from 'zod';
import {type SentForm, useSentForm} from './useSentForm';

/** A form whose parsed values are a request's payload. */
export function useRequestForm<Input extends FieldValues, Payload, Value>(
  request: Request<Payload, Value>,
  schema: z.ZodType<NoInfer<Payload>, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SentForm<Input, Payload, Value> {
  const [send] = useRequest(request);
  return useSentForm(schema, defaultValues, send);
}
