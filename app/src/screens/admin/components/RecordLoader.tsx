import type {ReactElement} from 'react';
import {NotLoaded} from 'components/NotLoaded';
import type {Collection} from 'store/admin/createCollection';
import type {Identified} from 'store/liveList';
import {useRecordId} from '../navigators/routes';
import {useAnswer, type Answer} from './useAnswer';

interface Props<Item extends Identified> {
  collection: Collection<Item>;
  children: (record: Item | null, answer?: Answer<Item>) => ReactElement | null;
}

function Stored<Item extends Identified>({
  id,
  collection,
  children,
}: Props<Item> & {id: string}): ReactElement | null {
  const answer = useAnswer(collection.load, id);
  return answer.value ? (
    children(answer.value, answer)
  ) : (
    <NotLoaded error={answer.error} onRetry={answer.reload} />
  );
}

/** Fetches the record that the route names. On the Add screen it passes `null`. */
export function RecordLoader<Item extends Identified>(
  props: Props<Item>,
): ReactElement | null {
  const id = useRecordId();
  return id ? <Stored key={id} id={id} {...props} /> : props.children(null);
}
