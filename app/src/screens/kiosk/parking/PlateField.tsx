import {MAX_TYPED_PLATE_LENGTH} from '@reception/core/api/parking';
import {tidyWhileTyping} from '@reception/core/parking/plates';
import {Field} from 'components/Field';
import {PlateFrame, usePlateLettering} from 'components/NumberPlate';
import {FORGETFUL} from 'components/TextBox';
import {useIsWide} from 'components/useIsWide';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {theme} from 'theme/theme';
import {keepCaret} from './keepCaret';

interface Props {
  value: string;
  onChange: (typed: string) => void;
  onSubmit: () => void;
  error?: string;
}

export function PlateField({
  value,
  onChange,
  onSubmit,
  error,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const size = useIsWide() ? 72 : 34;
  const calm = focused ? 'brand' : 'text';
  return (
    <Field error={error} hint={t('parking.kiosk.plateHint')}>
      <PlateFrame size={size} edge={error ? 'danger' : calm}>
        <TextInput
          {...FORGETFUL}
          testID="plate"
          aria-label={t('parking.plate')}
          aria-invalid={Boolean(error)}
          autoFocus
          autoCapitalize="characters"
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          maxLength={MAX_TYPED_PLATE_LENGTH}
          cursorColor={theme.colors.brand}
          value={value}
          onChange={({target}) => keepCaret(target, tidyWhileTyping)}
          onChangeText={(typed) => onChange(tidyWhileTyping(typed))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...usePlateLettering(value, size)}
        />
      </PlateFrame>
    </Field>
  );
}
