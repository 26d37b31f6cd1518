import {toNestErrors} from '@hookform/resolvers';
import type {ErrorCode} from '@reception/core/api/errors';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {describeIssue} from './describeIssue';

/** Why the server refused what was submitted. */
export interface Refusal {
  code: ErrorCode | 'network';
  field?: string;
}

interface BoundField<Value> {
  value: Value;
  /** An emptied field reports `null`, which the schema then judges. */
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

export interface SchemaForm<Input extends FieldValues, Output> {
  values: Input;
  isDirty: boolean;
  /** The props that bind an input to one value. */
  field<Name extends FieldPath<Input>>(
    name: Name,
  ): BoundField<FieldPathValue<Input, Name>>;
  /** A handler that shows the errors, or passes the parsed values on. */
  submit(onValid: (parsed: Output) => unknown): () => void;
  reset(values: Input): void;
  /** What went wrong that no field on screen shows. */
  otherFailure(): string | undefined;
}

function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  t: TFunction,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const parsed = schema.safeParse(values, {reportInput: true});
    if (parsed.success) {
      return {values: parsed.data, errors: {}};
    }
    const errors: Record<string, FieldError> = {};
    for (const issue of parsed.error.issues) {
      errors[issue.path.join('.') || 'form'] ??= {
        type: issue.code,
        message: describeIssue(issue, t),
      };
    }
    return {values: {}, errors: toNestErrors(errors, options)};
  };
}

/** The first message in a tree of errors: a list or a map reports its entries' faults. */
function firstMessage(errors: unknown): string | undefined {
  if (!errors || typeof errors !== 'object') {
    return undefined;
  }
  return 'message' in errors && typeof errors.message === 'string'
    ? errors.message
    : Object.values(errors).map(firstMessage).find(Boolean);
}

const isWithin = (path: string | undefined, name: string): boolean =>
  `${path}.`.startsWith(`${name}.`);

/** A form checked by one of core's schemas, which also shows the server's refusal at its field. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  refusal?: Refusal | null,
): SchemaForm<Input, Output> {
  const {t} = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: resolverFor(schema, t),
  });
  const {errors, isDirty, isSubmitted} = form.formState;
  const values = form.watch();

  // A refusal is about what was submitted, so it goes once its field is changed.
  const [amended, setAmended] = useState<Refusal | null>();
  const standing = refusal === amended ? null : refusal;
  const refusalText = standing ? t(`errors.${standing.code}`) : undefined;
  const bound: string[] = [];

  return {
    values,
    isDirty,
    field(name) {
      bound.push(name);
      const isRefused = isWithin(standing?.field, name);
      return {
        value: get(values, name),
        error:
          firstMessage(get(errors, name)) ??
          (isRefused ? refusalText : undefined),
        onChange(value) {
          form.setValue(name, value as FieldPathValue<Input, typeof name>, {
            shouldDirty: true,
          });
          if (isSubmitted) {
            void form.trigger();
          }
          if (isRefused) {
            setAmended(refusal);
          }
        },
      };
    },
    submit: (onValid) => () =>
      void form.handleSubmit((parsed) => onValid(parsed))(),
    reset: (next) => form.reset(next),
    otherFailure() {
      if (firstMessage(errors)) {
        return t('common.problem.seeFields');
      }
      return bound.some((name) => isWithin(standing?.field, name))
        ? undefined
        : refusalText;
    },
  };
}
