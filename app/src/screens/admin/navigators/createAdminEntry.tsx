import {useFocusEffect} from '@react-navigation/native';
import type {ParseKeys} from 'i18next';
import {useCallback, type ComponentType, type ReactElement} from 'react';
import type {DrawerEntry} from 'screens/staff/navigators/drawerEntry';
import {stackEntry} from 'screens/staff/navigators/stackEntry';
import {officeOutdated} from 'store/admin/slice';
import {useAppDispatch} from 'store/hooks';
import type {LiveList} from 'store/liveList';
import {OfficeGate} from '../components/OfficeGate';
import type {AdminRoutes, AdminTab} from './routes';

const PATHS: Record<string, string> = {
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

const gated = (Screen: ComponentType): ComponentType =>
  function Gated() {
    return (
      <OfficeGate>
        <Screen />
      </OfficeGate>
    );
  };

/** One admin tab as a drawer item with a stack of its own. */
export function createAdminEntry({
  main,
  others = {},
  list,
  ...item
}: Tab): DrawerEntry {
  const entry = stackEntry({...item, path: `admin/${item.path}`}, [
    {name: 'Main', component: gated(main)},
    ...Object.entries(others).map(([name, [component, titleKey]]) => ({
      name,
      titleKey,
      path: PATHS[name],
      component: gated(component),
    })),
  ]);

  function AdminStack(): ReactElement {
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
    return <entry.component />;
  }

  return {...entry, component: AdminStack};
}
