import {
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type {StackNavigationOptions} from '@react-navigation/stack';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {navigationTheme} from 'theme/navigationTheme';

type Links = NonNullable<LinkingOptions<ParamListBase>['config']>;

/** For screens that bring their own frame. */
export const HEADERLESS_STACK: StackNavigationOptions = {
  headerShown: false,
  // In a browser a card would otherwise grow with its content, and not scroll.
  cardStyle: {flex: 1},
};

interface Props {
  /** Web addresses under `/app/`. Without them, the browser's history is left alone. */
  links?: Pick<Links, 'screens' | 'initialRouteName'>;
  children: ReactNode;
}

/** Each mode has a navigation of its own, so that none can go back into another. */
export function NavigationRoot({links, children}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={links && {prefixes: [], config: {path: 'app', ...links}}}
      documentTitle={{
        formatter: (options) => options?.title ?? t('common.appName'),
      }}>
      {children}
    </NavigationContainer>
  );
}
