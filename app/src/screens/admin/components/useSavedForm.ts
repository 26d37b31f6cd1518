import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  useSchemaForm,
  type Refusal,
  type SchemaForm,
} from 'components/form/useSchemaForm';
import {showMessage} from 'store/feedback/slice';
import {useAppDispatch} from 'store/hooks';
import type {Outcome} from 'store/requests';

interface Options<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  initial: NoInfer<DefaultValues<Input>>;
  /** What the server holds, if anything. Fields that equal it are not sent, so another admin's changes stay. */
  stored: Saved | null;
  send: (values: Partial<NoInfer<Output>>) => Promise<Outcome<Saved>>;
  /** A last question before valid changes are sent. */
  approve?: (changes: Partial<NoInfer<Output>>) => Promise<boolean>;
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
  approve = async () => true,
  onSaved,
}: Options<Input, Output, Saved>): SavedForm<Input, Output> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [baseline, setBaseline] = useState(stored);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [saving, setSaving] = useState(false);
  const form = useSchemaForm(schema, initial, refusal);

  // An untouched form follows what the server holds.
  const follow = useEffectEvent(() => {
    if (!form.isDirty && !isEqual(stored, baseline)) {
      setBaseline(stored);
      form.reset(initial as Input);
    }
  });
  useEffect(() => follow(), [stored]);

  const save = form.submit(async (values) => {
    const changes = pickBy(
      values,
      (value, key) => !isEqual(value, baseline?.[key as keyof Saved]),
    );
    if (saving || !(await approve(changes))) {
      return;
    }
    setRefusal(null);
    setSaving(true);
    const outcome = await send(changes);
    setSaving(false);
    if (outcome.ok) {
      setBaseline(outcome.value);
      dispatch(showMessage(t('common.saved')));
      onSaved(outcome.value);
    } else {
      setRefusal(outcome.error);
    }
  });

  return {...form, save, saving};
}
