import range from 'lodash/range';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {ChoiceButtons} from '../../../components/form';
import type {Choice} from '../../../components/form';
import {
  Sheet,
  SheetContent,
  useCloseOverlay,
} from '../../../components/overlay';
import {
  Button,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import {addMonths, getMonth} from '../../../domain/dates';
import type {Month} from '../../../domain/dates';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatMonth} from '../../../utils/dateFormat';

interface Props {
  selectedMonth: Month;
  onSelect: (month: Month) => void;
}

const MONTHS_PER_YEAR = 12;
/** Equal grids keep the sheet's height when it switches between months and years. */
const YEARS_PER_PAGE = MONTHS_PER_YEAR;
const COLUMN_COUNT = 3;

function getYear(month: Month): number {
  return Number(month.slice(0, 4));
}

function listMonthChoices(year: number): Choice<Month>[] {
  return range(MONTHS_PER_YEAR)
    .map(monthIndex => addMonths(`${year}-01`, monthIndex))
    .map(month => ({value: month, label: formatMonth(month, 'short')}));
}

/** Returns the page that contains `year`. The page of `currentYear` ends one year after it. */
function listYearChoices(year: number, currentYear: number): Choice<string>[] {
  const nextYear = currentYear + 1;
  const pageOffset = Math.ceil((year - nextYear) / YEARS_PER_PAGE);
  const lastYear = nextYear + pageOffset * YEARS_PER_PAGE;
  return range(lastYear - YEARS_PER_PAGE + 1, lastYear + 1)
    .map(String)
    .map(value => ({value, label: value}));
}

/** The months of one year. Pressing the year shows a grid of years instead. */
export function MonthSheet({selectedMonth, onSelect}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();
  const currentMonth = getMonth(useCurrentDate());
  const [year, setYear] = useState(getYear(selectedMonth));
  const [isYearGridVisible, setIsYearGridVisible] = useState(false);

  function selectYear(value: string): void {
    setYear(Number(value));
    setIsYearGridVisible(false);
  }

  function selectMonth(month: Month): void {
    closeOverlay();
    onSelect(month);
  }

  return (
    <Sheet
      title="Go to month"
      footer={
        <Button
          label="This month"
          icon="Calendar"
          variant="secondary"
          grow={1}
          onPress={() => selectMonth(currentMonth)}
        />
      }>
      <SheetContent>
        <Row justify="space-between">
          <IconButton
            icon="ChevronLeft"
            label="Previous year"
            onPress={() => setYear(year - 1)}
          />
          <Touchable
            aria-label={`Year: ${year}`}
            aria-expanded={isYearGridVisible}
            onPress={() => setIsYearGridVisible(!isYearGridVisible)}>
            <Row gap="xs">
              <Text variant="header" color="brand">
                {year}
              </Text>
              <Icon name="ChevronDown" size={18} color="brand" />
            </Row>
          </Touchable>
          <IconButton
            icon="ChevronRight"
            label="Next year"
            onPress={() => setYear(year + 1)}
          />
        </Row>
        {isYearGridVisible ? (
          <ChoiceButtons
            label="Years"
            choices={listYearChoices(year, getYear(currentMonth))}
            columnCount={COLUMN_COUNT}
            value={String(year)}
            onChange={selectYear}
          />
        ) : (
          <ChoiceButtons
            label={`Months of ${year}`}
            choices={listMonthChoices(year)}
            columnCount={COLUMN_COUNT}
            value={selectedMonth}
            onChange={selectMonth}
          />
        )}
      </SheetContent>
    </Sheet>
  );
}
