import {useFocusEffect} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import type {ParseKeys} from 'i18next';
import mapValues from 'lodash/mapValues';
import {useCallback, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DrawerEntry} from 'screens/staff/navigators/drawerEntry';
import {stackOptions} from 'screens/staff/navigators/stackOptions';
import {officeOutdated} from 'store/admin/slice';
import {useAppDispatch} from 'store/hooks';
import type {LiveList} from 'store/liveList';
import {OfficeGate} from '../components/OfficeGate';
import type {AdminRoutes, AdminTab} from './routes';

const PATHS: Record<string, string> = {
  Main: '',
  Add: 'new',
  Import: 'import',
  Edit: ':id',
};

interface Tab extends Pick<DrawerEntry, 'titleKey' | 'icon' | 'path'> {
  name: AdminTab;
  main: ComponentType;
  /** The screens above the main one, with their titles. */
  others?: {[Name in keyof AdminRoutes]?: [ComponentType, ParseKeys]};
  /** The list that the main screen shows. */
  list?: Pick<LiveList<unknown>, 'refreshed'>;
}

/** One admin tab as a drawer item with a stack of its own. */
export function createAdminEntry({
  main,
  others,
  list,
  ...entry
}: Tab): DrawerEntry {
  const Stack = createStackNavigator();
  const screens = {Main: [main, entry.titleKey] as const, ...others};

  function AdminStack(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();

    // On entering the tab, but not on coming back from a form, where the list keeps its place.
    useFocusEffect(
      useCallback(() => {
        dispatch(officeOutdated());
        if (list) {
          dispatch(list.refreshed());
        }
      }, [dispatch]),
    );

    return (
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={({children}) => <OfficeGate>{children}</OfficeGate>}>
        {Object.entries(screens).map(([name, [component, titleKey]]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{title: t(titleKey)}}
          />
        ))}
      </Stack.Navigator>
    );
  }

  return {
    ...entry,
    path: `admin/${entry.path}`,
    component: AdminStack,
    screens: mapValues(screens, (_, name) => PATHS[name]),
  };
}
