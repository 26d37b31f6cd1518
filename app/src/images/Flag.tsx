import type {Language} from '@reception/core/text/languages';
import {DE, DK, ES, FI, FR, GB, NO, SE} from 'country-flag-icons/string/3x2';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {theme} from 'theme/theme';

const FLAGS: Record<Language, string> = {
  en: GB,
  sv: SE,
  nb: NO,
  da: DK,
  fi: FI,
  de: DE,
  fr: FR,
  es: ES,
};

interface Props {
  language: Language;
  height: number;
}

export function Flag({language, height}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.edge}>
      <SvgXml xml={FLAGS[language]} width={height * 1.5} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    borderRadius: theme.radius.small,
    borderWidth: 1,
    borderColor: theme.colors.line,
    overflow: 'hidden',
  },
});
