import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {CardFrame} from 'layouts/CardFrame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ownServerAddress} from 'services/platform';
import {useAppSelector} from 'store/hooks';
import {selectAbout} from 'store/session/selectors';
import {useWelcomeNavigation} from './navigators/routes';

export function ModeScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useWelcomeNavigation();
  const organisation = useAppSelector(selectAbout)?.organisation;
  return (
    <CardFrame
      title={t('welcome.mode.title')}
      footer={
        !ownServerAddress && (
          <Button
            kind="text"
            label={t('welcome.server.change')}
            onPress={() => navigate('Server')}
          />
        )
      }>
      {organisation && <Text bold>{organisation.name}</Text>}
      {organisation === null && (
        <Card flush>
          <ListRow
            avatar={{name: '', icon: 'office-building-outline'}}
            title={t('welcome.setUp.title')}
            detail={t('welcome.mode.setUpHint')}
            onPress={() => navigate('SetUp')}
          />
        </Card>
      )}
      <Card flush>
        <ListRow
          avatar={{name: '', icon: 'tablet'}}
          title={t('welcome.mode.pair')}
          detail={t('welcome.mode.pairHint')}
          onPress={() => navigate('Pair')}
        />
        <ListRow
          avatar={{name: '', icon: 'account-outline'}}
          title={t('welcome.signIn.title')}
          detail={t('welcome.mode.signInHint')}
          onPress={() => navigate('SignIn')}
        />
      </Card>
    </CardFrame>
  );
}
