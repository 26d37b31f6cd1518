import {Button} from 'components/Button';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWelcomeNavigation, type WelcomeRoutes} from '../navigators/routes';

/** Also works when a link opened this screen and nothing lies beneath it. */
export function BackLink({to}: {to: keyof WelcomeRoutes}): ReactElement {
  const {t} = useTranslation();
  const navigation = useWelcomeNavigation();
  return (
    <Button
      kind="text"
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => navigation.popTo(to)}
    />
  );
}
