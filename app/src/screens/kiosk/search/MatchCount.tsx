import type {Matches} from '@reception/core/directory/resultPage';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

/** Tells a screen reader what a keystroke found. */
export function MatchCount({
  matches,
}: {
  matches: Matches<unknown> | null;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {matches &&
        (matches.more
          ? t('search.foundMany')
          : t('search.found', {count: matches.people.length}))}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
