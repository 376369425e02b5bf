import moment from 'moment';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {DatePickerSheet} from '../src/components/form';
import type {DatePickerProps} from '../src/components/form';
import {fonts, radii, spacing, useTheme} from '../src/theme';

/** Stands in for the phone's picker with the browser's date input. */
export function BrowserDatePicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
}: DatePickerProps): ReactNode {
  const {colors} = useTheme();
  const format =
    mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.DATETIME_LOCAL;
  const [text, setText] = useState(moment(value).format(format));
  return (
    <DatePickerSheet
      title={title}
      onDone={() => onConfirm(text ? moment(text, format).toDate() : value)}>
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={title}
        value={text}
        max={maximumDate && moment(maximumDate).format(format)}
        onChange={event => setText(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.field,
          background: colors.field,
          color: colors.text,
          font: `16px ${fonts.bold}`,
        }}
      />
    </DatePickerSheet>
  );
}
