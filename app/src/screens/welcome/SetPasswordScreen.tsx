import {accountApi} from '@reception/core/api/accounts';
import {Button} from 'components/Button';
import {FormFailure} from 'components/form/FormFailure';
import {TextField} from 'components/TextField';
import {CardFrame} from 'layouts/CardFrame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestForm} from 'screens/useRequestForm';
import {useAppSelector} from 'store/hooks';
import {setPassword} from 'store/session/requests';
import {selectLinkSecret} from 'store/session/selectors';
import {BackLink} from './components/BackLink';
import {NewPasswordField} from './components/NewPasswordField';
import {linkToken} from './linkToken';
import {WELCOME_PATHS} from './navigators/routes';

const schema = accountApi.setPassword.body.extend({token: linkToken});

export function SetPasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const token = useAppSelector((state) =>
    selectLinkSecret(state, WELCOME_PATHS.SetPassword),
  );
  const {form, submit, pending} = useRequestForm(setPassword, schema, {
    token: token ?? '',
    password: '',
  });
  return (
    <CardFrame
      title={t('welcome.setPassword.title')}
      footer={<BackLink to="SignIn" />}>
      {!token && (
        <TextField
          {...form.field('token')}
          label={t('welcome.setPassword.link')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <NewPasswordField {...form.field('password')} onSubmitEditing={submit} />
      <FormFailure form={form} />
      <Button
        label={t('welcome.setPassword.submit')}
        busy={pending}
        onPress={submit}
      />
    </CardFrame>
  );
}
