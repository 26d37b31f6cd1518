import {Button} from 'components/Button';
import {Stack} from 'components/Stack';
import {CardFrame} from 'layouts/CardFrame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signIn} from 'store/session/requests';
import {BackLink} from './components/BackLink';
import {CredentialsForm} from './components/CredentialsForm';
import {useWelcomeNavigation} from './navigators/routes';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useWelcomeNavigation();
  return (
    <CardFrame
      title={t('welcome.signIn.title')}
      footer={<BackLink to="Mode" />}>
      <CredentialsForm
        request={signIn}
        submitLabel={t('welcome.signIn.submit')}
      />
      <Stack row wrap center gap={1}>
        <Button
          kind="text"
          label={t('welcome.signIn.forgot')}
          onPress={() => navigate('ForgotPassword')}
        />
        <Button
          kind="text"
          label={t('welcome.signIn.invited')}
          onPress={() => navigate('SetPassword')}
        />
      </Stack>
    </CardFrame>
  );
}
