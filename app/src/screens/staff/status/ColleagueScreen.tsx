import {fullName} from '@reception/core/text/names';
import {useEffect, type ReactElement} from 'react';
import {useAppSelector} from 'store/hooks';
import {colleagueList} from 'store/people/sagas';
import type {ColleagueScreenProps} from './routes';
import {StatusEditor} from './StatusEditor';

export function ColleagueScreen({
  route,
  navigation,
}: ColleagueScreenProps<'Colleague'>): ReactElement | null {
  const person = useAppSelector((state) =>
    colleagueList.select(state).items.find(({id}) => id === route.params.id),
  );
  const title = person && fullName(person);

  useEffect(() => {
    if (title) {
      navigation.setOptions({title});
    } else {
      navigation.popTo('Colleagues');
    }
  }, [navigation, title]);

  return person ? <StatusEditor key={person.id} person={person} /> : null;
}
