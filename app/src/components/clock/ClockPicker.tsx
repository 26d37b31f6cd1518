import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import type {ClockPickerProps} from './wallClock';

/** iOS draws its wheels in place, so they need a sheet around them. */
export function ClockPicker({
  mode,
  label,
  start,
  onClose,
}: ClockPickerProps): ReactElement {
  const {t, i18n} = useTranslation();
  const [date, setDate] = useState(start);
  return (
    <Sheet visible title={label} onClose={() => onClose()}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        timeZoneName="UTC"
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
      />
      <Button label={t('common.done')} onPress={() => onClose(date)} />
    </Sheet>
  );
}
