import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import type {SchemaForm} from 'components/form/useSchemaForm';
import {useSentForm} from 'screens/useSentForm';
import {feedbackDismissed, showMessage} from 'store/feedback/slice';
import {useAppDispatch} from 'store/hooks';
import type {Outcome} from 'store/requests';

interface Options<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  initial: NoInfer<DefaultValues<Input>>;
  /** What the server holds, if anything. */
  stored: Saved | null;
  /** Sending only the `changes` keeps what others changed meanwhile. `null` means that the user backed out. */
  send: (
    changes: Partial<NoInfer<Output>>,
    values: NoInfer<Output>,
  ) => Promise<Outcome<Saved> | null>;
  onSaved: (saved: Saved) => void;
}

export interface SavedForm<
  Input extends FieldValues,
  Output,
> extends SchemaForm<Input, Output> {
  save: () => void;
  saving: boolean;
}

/** A form that is saved on the server, and keeps what was typed if that fails. */
export function useSavedForm<
  Input extends FieldValues,
  Output extends object,
  Saved extends object,
>({
  schema,
  initial,
  stored,
  send,
  onSaved,
}: Options<Input, Output, Saved>): SavedForm<Input, Output> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [baseline, setBaseline] = useState(stored);
  const {form, submit, pending} = useSentForm(
    schema,
    initial,
    async (values) => {
      const changes = pickBy(
        values,
        (value, key) => !isEqual(value, baseline?.[key as keyof Saved]),
      );
      const outcome = await send(changes, values);
      if (outcome?.ok) {
        setBaseline(outcome.value);
        dispatch(showMessage(t('common.saved')));
        onSaved(outcome.value);
      }
      return outcome;
    },
  );

  // An untouched form follows what the server holds.
  const follow = useEffectEvent(() => {
    if (!form.isDirty && !isEqual(stored, baseline)) {
      setBaseline(stored);
      form.reset(initial as Input);
    }
  });
  useEffect(() => follow(), [stored]);

  function save(): void {
    // An earlier "Saved" would cover this attempt's failure, and belie it.
    dispatch(feedbackDismissed());
    submit();
  }

  return {...form, save, saving: pending};
}
