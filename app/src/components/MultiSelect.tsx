import xor from 'lodash/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Field} from './Field';
import type {MultiChoiceProps} from './MultiChoice';
import {OptionList} from './OptionList';
import {PickerButton} from './PickerButton';
import {Sheet} from './Sheet';

/** Any number of many options, chosen in a sheet. */
export function MultiSelect<Value>({
  options,
  value = [],
  onChange,
  testID,
  ...words
}: MultiChoiceProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Field {...words}>
      <PickerButton
        label={words.label}
        text={options
          .filter((option) => value.includes(option.value))
          .map(({label}) => label)
          .join(', ')}
        icon="menu-down"
        invalid={Boolean(words.error)}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={words.label} scroll={false} onClose={close}>
        <OptionList
          role="checkbox"
          options={options}
          chosen={value}
          onPick={(picked) => onChange(xor(value, [picked]))}
        />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </Field>
  );
}
