import type {DirectoryEntry} from '@reception/core/api/directory';
import {fullName} from '@reception/core/text/names';
import {Banner} from 'components/Banner';
import {useScale} from 'components/scale';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Host} from 'store/visit/slice';
import {theme} from 'theme/theme';
import {HostAvatar} from '../components/HostAvatar';
import {HostStatus} from '../search/HostStatus';

export function asHost(person: DirectoryEntry | undefined): Host | null {
  return person ? {name: fullName(person), photoUrl: person.photoUrl} : null;
}

/** Who the notice is for: a person, or else reception. */
export function HostSummary({person}: {person?: DirectoryEntry}): ReactElement {
  const {t} = useTranslation();
  const {avatar} = useScale();
  const host = asHost(person);
  const detail = person ? person.department : t('kiosk.confirm.receptionHint');
  return (
    <>
      <Stack row>
        <HostAvatar host={host} size={avatar * 1.5} />
        <View style={styles.lines}>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="title">
              {host?.name ?? t('common.reception')}
            </Text>
            {detail ? <Text color="muted">{detail}</Text> : null}
          </View>
          {person && <HostStatus host={person} />}
        </View>
      </Stack>
      {person?.status === 'holiday' && (
        <Banner
          testID="holiday-warning"
          icon="beach"
          message={t('kiosk.confirm.holiday', {host: fullName(person)})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space(2),
  },
  words: {flexGrow: 1, flexShrink: 1},
});
