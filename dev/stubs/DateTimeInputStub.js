import { DateTime } from 'luxon';
import { useState } from 'react';

import { DATE_TIME_MODES } from '@src/services/dateTimeModes';
import { Icon } from '@src/ui/Icon';
import { TextField } from '@src/ui/TextField';

/** Stands in for the native pickers. Type a date as 2026-07-24 and a time as 17:00. */
export function DateTimeInputStub({ mode, label, value, hasError, disabled, onChange }) {
  const { icon, valueFormat, formatValue } = DATE_TIME_MODES[mode];
  const [typedText, setTypedText] = useState(null);

  function changeText(text) {
    const isComplete = DateTime.fromFormat(text, valueFormat).isValid;
    setTypedText(isComplete ? null : text);
    if (isComplete) onChange(text);
  }

  return (
    <TextField
      label={label}
      isLabelHidden
      value={typedText ?? (value && formatValue(value))}
      placeholder={valueFormat.toUpperCase()}
      hasError={hasError}
      readOnly={disabled}
      selectTextOnFocus
      trailing={<Icon name={icon} size={18} color="secondaryText" />}
      onChangeText={changeText}
      onBlur={() => setTypedText(null)}
    />
  );
}
