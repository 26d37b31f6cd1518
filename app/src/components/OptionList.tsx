import deburr from 'lodash/deburr';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {OptionPill, type Option} from './OptionPill';
import {SearchField} from './SearchField';
import {Text} from './Text';

const SEARCHABLE_FROM = 9;

interface Props<Value> {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  chosen: readonly (Value | undefined)[];
  onPick: (value: Value) => void;
}

const plain = (text: string): string =>
  deburr(text).toLowerCase().replace(/_/g, ' ').trim();

/** The options in a picker's sheet, with a search field when they are many. */
export function OptionList<Value>({
  role,
  options,
  chosen,
  onPick,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM;
  // In a long list what is chosen comes first. The order then holds while boxes are ticked.
  const [chosenAtFirst] = useState(searchable ? chosen : []);
  const matches = options.filter(({label}) =>
    plain(label).includes(plain(query)),
  );
  const wasChosen = ({value}: Option<Value>) => chosenAtFirst.includes(value);
  return (
    <>
      {searchable && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      <FlatList
        data={[
          ...matches.filter(wasChosen),
          ...matches.filter((it) => !wasChosen(it)),
        ]}
        keyExtractor={({value}) => String(value)}
        keyboardShouldPersistTaps="handled"
        style={searchable && styles.steady}
        ListEmptyComponent={<Text color="muted">{t('common.noMatches')}</Text>}
        renderItem={({item}) => (
          <OptionPill
            plain
            role={role}
            option={item}
            checked={chosen.includes(item.value)}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </>
  );
}

// The sheet keeps its height while a search narrows the list.
const styles = StyleSheet.create({steady: {height: 400}});
