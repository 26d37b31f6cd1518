import {useState, type ReactElement} from 'react';
import {Field, type InputProps} from './Field';
import {OptionList} from './OptionList';
import type {Option} from './OptionPill';
import {PickerButton} from './PickerButton';
import {Sheet} from './Sheet';

interface Props<Value> extends InputProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
}

/** One of many options, chosen in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  testID,
  ...words
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...words}>
      <PickerButton
        label={words.label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        icon="menu-down"
        invalid={Boolean(words.error)}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={words.label}
        scroll={false}
        onClose={() => setOpen(false)}>
        <OptionList
          role="radio"
          options={options}
          chosen={[value]}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </Field>
  );
}
