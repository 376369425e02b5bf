import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {DatePickerSheet} from '../components/form';
import type {DatePickerProps} from '../components/form';
import {useTheme} from '../theme';

export function IosDatePicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
}: DatePickerProps): ReactNode {
  const {isDark, tones} = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <DatePickerSheet title={title} onDone={() => onConfirm(selectedValue)}>
      <DateTimePicker
        mode={mode}
        display="inline"
        value={selectedValue}
        maximumDate={maximumDate}
        accentColor={tones.brand.fill}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.picker}
      />
    </DatePickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
