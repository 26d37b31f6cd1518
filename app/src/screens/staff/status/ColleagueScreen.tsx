import {fullName} from '@reception/core/text/names';
import {useEffect, useState, type ReactElement} from 'react';
import {NotLoaded} from 'components/NotLoaded';
import {useAppSelector} from 'store/hooks';
import {colleagueList, fetchColleague} from 'store/people/sagas';
import {useRequest} from 'store/requests';
import type {ColleagueScreenProps} from './routes';
import {StatusEditor} from './StatusEditor';

export function ColleagueScreen({
  route: {params},
  navigation,
}: ColleagueScreenProps<'Colleague'>): ReactElement {
  const listed = useAppSelector((state) =>
    colleagueList.select(state).items.find(({id}) => id === params.id),
  );
  const [fetchPerson] = useRequest(fetchColleague, {snackbar: true});
  // A reconnect cuts the list back to its first page. The form stays while the person is fetched anew.
  const [lastListed, setLastListed] = useState(listed);
  const person = listed ?? lastListed;

  useEffect(() => {
    if (listed) {
      setLastListed(listed);
      navigation.setOptions({title: fullName(listed)});
    } else {
      void fetchPerson(params.id).then(
        ({ok}) => ok || navigation.popTo('Colleagues'),
      );
    }
  }, [listed, params.id, fetchPerson, navigation]);

  return person ? (
    <StatusEditor key={person.id} person={person} />
  ) : (
    <NotLoaded onRetry={() => fetchPerson(params.id)} />
  );
}
