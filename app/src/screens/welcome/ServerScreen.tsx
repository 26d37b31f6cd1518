import {Button} from 'components/Button';
import {TextField} from 'components/TextField';
import {CardFrame} from 'layouts/CardFrame';
import {serverAddress} from 'lib/serverAddress';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestForm} from 'screens/useRequestForm';
import {useAppSelector} from 'store/hooks';
import {chooseServer} from 'store/session/requests';
import {selectServerAddress} from 'store/session/selectors';
import * as z from 'zod';
import {useWelcomeNavigation} from './navigators/routes';

const schema = z.object({address: serverAddress({allowHttp: __DEV__})});

export function ServerScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useWelcomeNavigation();
  const {form, submit, pending, outcome} = useRequestForm(
    chooseServer,
    schema,
    {address: useAppSelector(selectServerAddress) ?? ''},
  );
  const address = form.field('address');

  useEffect(() => {
    if (outcome?.ok) {
      navigation.popTo('Mode');
    }
  }, [outcome, navigation]);

  return (
    <CardFrame title={t('welcome.server.title')}>
      <TextField
        {...address}
        label={t('welcome.server.address')}
        hint={t('welcome.server.hint')}
        error={
          address.error ??
          (outcome?.ok === false ? t('welcome.server.notFound') : undefined)
        }
        icon="web"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('welcome.server.continue')}
        busy={pending}
        onPress={submit}
      />
    </CardFrame>
  );
}
