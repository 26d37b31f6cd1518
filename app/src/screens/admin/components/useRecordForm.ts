import {useEffect, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useSavedForm, type SavedForm} from 'screens/staff/useSavedForm';
import type {Collection} from 'store/admin/createCollection';
import {showMessage} from 'store/feedback/slice';
import {useAppDispatch} from 'store/hooks';
import type {Identified} from 'store/liveList';
import {useRequest} from 'store/requests';
import {useAdminNavigation} from '../navigators/routes';

interface Options<Item extends Identified, Input, Output> {
  collection: Collection<Item>;
  /** `null` for a new one. */
  record: Item | null;
  schema: z.ZodType<Output, Input>;
  blank?: NoInfer<DefaultValues<Input>>;
  /** A new record's own page follows, in place of the list. */
  openWhenAdded?: boolean;
}

export interface RecordForm<
  Input extends FieldValues,
  Output,
> extends SavedForm<Input, Output> {
  remove: () => Promise<void>;
  removing: boolean;
}

/** The form of one record of a list. It closes once the record is saved or deleted. */
export function useRecordForm<
  Item extends Identified,
  Input extends FieldValues,
  Output extends Partial<Item>,
>({
  collection,
  record,
  schema,
  blank,
  openWhenAdded,
}: Options<Item, Input, Output>): RecordForm<Input, Output> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAdminNavigation();
  const [save] = useRequest(collection.save);
  const [remove, removing] = useRequest(collection.remove, {snackbar: true});
  const [exit, setExit] = useState<{open?: string} | null>(null);

  const form = useSavedForm({
    schema,
    initial: {...blank, ...record} as DefaultValues<Input>,
    stored: record,
    send: (values) => save({id: record?.id, values: values as Partial<Item>}),
    onSaved: ({id}) => setExit(openWhenAdded && !record ? {open: id} : {}),
  });

  // In an effect, so that the guard against leaving is down by then.
  useEffect(() => {
    if (exit?.open) {
      navigation.replace('Edit', {id: exit.open});
    } else if (exit) {
      navigation.pop();
    }
  }, [exit, navigation]);

  return {
    ...form,
    saving: form.saving || exit !== null,
    isDirty: form.isDirty && !exit,
    removing,
    async remove() {
      if (record && (await remove(record.id)).ok) {
        dispatch(showMessage(t('admin.deleted')));
        setExit({});
      }
    },
  };
}
