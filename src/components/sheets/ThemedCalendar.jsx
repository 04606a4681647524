import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatDate } from '../../utils/dates';
import { createThemedStyles, fonts, radii, sizes, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MONDAY = 1;

function getMonth(date) {
  return date?.slice(0, 'YYYY-MM'.length);
}

/**
 * A month calendar that highlights the dates from `from` to `to`. `today` is the company's date,
 * which can differ from the phone's.
 */
export function ThemedCalendar({
  from,
  to = from,
  today,
  minDate,
  maxDate,
  onDatePress,
}) {
  const { colors, isDark } = useTheme();
  const [visibleDate, setVisibleDate] = useState(from ?? today);
  const isArrowDisabled = {
    left: getMonth(visibleDate) <= getMonth(minDate),
    right: getMonth(visibleDate) >= getMonth(maxDate),
  };

  function renderDay({ date: { dateString, day } }) {
    return (
      <CalendarDay
        date={dateString}
        dayOfMonth={day}
        isToday={dateString === today}
        isEndpoint={dateString === from || dateString === to}
        isInRange={dateString > from && dateString < to}
        isDisabled={dateString < minDate || dateString > maxDate}
        onPress={onDatePress}
      />
    );
  }

  return (
    <Calendar
      // The library reads `theme` only when it mounts.
      key={isDark ? 'dark' : 'light'}
      testID="calendar"
      current={visibleDate}
      onMonthChange={({ dateString }) => setVisibleDate(dateString)}
      disableArrowLeft={isArrowDisabled.left}
      disableArrowRight={isArrowDisabled.right}
      firstDay={MONDAY}
      hideExtraDays
      dayComponent={renderDay}
      renderArrow={direction => (
        <Icon
          name={direction === 'left' ? 'chevron-back' : 'chevron-forward'}
          size={24}
          color={isArrowDisabled[direction] ? 'skeleton' : 'textPrimary'}
        />
      )}
      theme={{
        calendarBackground: colors.surface,
        monthTextColor: colors.textPrimary,
        textSectionTitleColor: colors.textSecondary,
        textMonthFontFamily: fonts.semiBold,
        textMonthFontWeight: 'normal',
        textDayHeaderFontFamily: fonts.medium,
        textDayHeaderFontSize: 12,
        weekVerticalMargin: 1,
      }}
    />
  );
}

function CalendarDay({
  date,
  dayOfMonth,
  isToday,
  isEndpoint,
  isInRange,
  isDisabled,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={formatDate(date)}
      aria-selected={isEndpoint || isInRange}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.day,
          isToday && styles.today,
          isInRange && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <AppText
          variant={isEndpoint || isToday ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={1.4}
        >
          {dayOfMonth}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { height: sizes.touchTarget, alignSelf: 'stretch', padding: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: colors.brand },
  inRange: { backgroundColor: colors.brandContainer },
  endpoint: { borderWidth: 0, backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
