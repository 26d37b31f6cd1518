import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Spinner} from './Spinner';
import {StateMessage} from './StateMessage';
import {theme} from 'theme/theme';

interface Props {
  /** Without one it is still on its way. */
  error?: string | null;
  onRetry: () => void;
}

/** Stands in for something that the server has not sent yet. */
export function NotLoaded({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return error ? (
    <StateMessage
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.notLoaded')}
      hint={error}>
      <Button kind="outline" label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  ) : (
    <View style={styles.waiting}>
      <Spinner size={32} />
    </View>
  );
}

const styles = StyleSheet.create({waiting: {padding: theme.space(8)}});
