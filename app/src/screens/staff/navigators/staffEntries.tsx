import {createStackNavigator} from '@react-navigation/stack';
import type {ParseKeys} from 'i18next';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HistoryScreen} from '../inbox/HistoryScreen';
import {InboxScreen} from '../inbox/InboxScreen';
import {NoticeScreen} from '../inbox/NoticeScreen';
import {MyLanguageScreen} from '../MyLanguageScreen';
import {MyQuickRepliesScreen} from '../quickReplies/MyQuickRepliesScreen';
import {ColleagueScreen} from '../status/ColleagueScreen';
import {ColleaguesScreen} from '../status/ColleaguesScreen';
import {MyStatusScreen} from '../status/MyStatusScreen';
import type {DrawerEntry} from './drawerEntry';
import {stackOptions} from './stackOptions';

const Stack = createStackNavigator();

interface StackScreen {
  name: string;
  // Each screen types its own route.
  component: ComponentType<never>;
  path?: string;
  /** The drawer item's own title unless given. */
  titleKey?: ParseKeys;
}

function entry(
  item: Omit<DrawerEntry, 'component' | 'screens'>,
  screens: StackScreen[],
): DrawerEntry {
  function ItemStack(): ReactElement {
    const {t} = useTranslation();
    return (
      <Stack.Navigator screenOptions={stackOptions}>
        {screens.map(({name, component, titleKey = item.titleKey}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{title: t(titleKey)}}
          />
        ))}
      </Stack.Navigator>
    );
  }
  return {
    ...item,
    component: ItemStack,
    screens: Object.fromEntries(
      screens.map(({name, path = ''}) => [name, path]),
    ),
  };
}

const NOTICE: StackScreen = {
  name: 'Notice',
  component: NoticeScreen,
  path: ':visitId',
  titleKey: 'staff.notice.title',
};

export const INBOX_ENTRY = entry(
  {
    name: 'Inbox',
    titleKey: 'staff.inbox.title',
    icon: 'inbox-outline',
    path: 'inbox',
  },
  [{name: 'Visits', component: InboxScreen}, NOTICE],
);

export const HISTORY_ENTRY = entry(
  {
    name: 'History',
    titleKey: 'staff.history.title',
    icon: 'history',
    path: 'visits',
  },
  [{name: 'Visits', component: HistoryScreen}, NOTICE],
);

export const COLLEAGUES_ENTRY = entry(
  {
    name: 'StaffStatus',
    titleKey: 'staff.colleagues.title',
    icon: 'account-clock-outline',
    path: 'staff-status',
  },
  [
    {name: 'Colleagues', component: ColleaguesScreen},
    {name: 'Colleague', component: ColleagueScreen, path: ':id'},
  ],
);

export const MY_ENTRIES = [
  entry(
    {
      name: 'MyStatus',
      titleKey: 'staff.status.title',
      icon: 'account-circle-outline',
      path: 'status',
    },
    [{name: 'Status', component: MyStatusScreen}],
  ),
  entry(
    {
      name: 'MyQuickReplies',
      titleKey: 'staff.quickReplies.title',
      icon: 'message-reply-text-outline',
      path: 'quick-replies',
    },
    [{name: 'QuickReplies', component: MyQuickRepliesScreen}],
  ),
  entry(
    {
      name: 'MyLanguage',
      titleKey: 'staff.language.title',
      icon: 'translate',
      path: 'language',
    },
    [{name: 'Language', component: MyLanguageScreen}],
  ),
];
