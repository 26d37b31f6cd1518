import {Button} from 'components/Button';
import {Spinner} from 'components/Spinner';
import {StateMessage} from 'components/StateMessage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {selectOffline} from 'store/connection/selectors';
import {selectHasStaffCopy} from 'store/directory/selectors';
import {useAppSelector} from 'store/hooks';

interface Props {
  hasSearched: boolean;
  onContactReception?: () => void;
}

/** Reads the same whether or not someone hidden nearly matched. */
export function NoHosts({
  hasSearched,
  onContactReception,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hasCopy = useAppSelector(selectHasStaffCopy);
  const isOffline = useAppSelector(selectOffline);
  const reception = onContactReception && (
    <Button
      kind={hasSearched ? 'main' : 'outline'}
      icon="room-service-outline"
      label={t('search.contactReception')}
      onPress={onContactReception}
    />
  );

  function message() {
    if (!hasCopy) {
      return isOffline
        ? ({icon: 'cloud-off-outline', title: t('search.notLoaded')} as const)
        : ({
            icon: 'account-search-outline',
            title: t('search.loading'),
          } as const);
    }
    return hasSearched
      ? ({
          icon: 'account-question-outline',
          title: t('search.noMatch'),
          hint: t('search.noMatchHint'),
        } as const)
      : ({
          icon: 'account-search-outline',
          title: t('search.typeName'),
        } as const);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <StateMessage {...message()}>
        {!hasCopy && !isOffline && <Spinner />}
        {reception}
      </StateMessage>
    </ScrollView>
  );
}
