import type { Match } from '@pressrow/contract/sports.type';
import { MINUTE } from '@pressrow/contract/time';
import moment, { type MomentInput } from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { SearchField } from '@/src/components/ui/search-field';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { formatDay } from '@/src/libs/time';
import { useDevice } from '@/src/providers/device.provider';
import { useCurrentTime } from '@/src/store/useCurrentTime';
import { DayMatches } from './day-matches.component';
import { UpcomingMatches } from './upcoming-matches.component';

const DAY_TAB_COUNT = 14;
/** Keeps a match that is still in play after midnight among the upcoming ones. */
const MATCH_DURATION_HOURS = 4;

function toDateString(time: MomentInput): string {
  return moment(time).format('YYYY-MM-DD');
}

export function MatchCalendar({
  onSelect,
}: {
  onSelect(match: Match): void;
}): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const now = useCurrentTime(MINUTE);
  const [searchTerm, setSearchTerm] = useState('');
  const [isPickingDate, setIsPickingDate] = useState(false);
  // The day tabs start at `pickedDate`, or else today. A null `dayIndex` selects Upcoming.
  const [pickedDate, setPickedDate] = useState<Date>();
  const [dayIndex, setDayIndex] = useState<number | null>(0);

  const tabDates = Array.from({ length: DAY_TAB_COUNT }, (_, index) =>
    toDateString(moment(pickedDate ?? now).add(index, 'days')),
  );
  const selectedDate = dayIndex === null ? undefined : tabDates[dayIndex];
  const isSearching = searchTerm !== '';

  function selectDate(date: Date): void {
    setIsPickingDate(false);
    setPickedDate(date);
    setDayIndex(0);
  }

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-1 pt-3">
        <View className="flex-1">
          <SearchField label={t('calendar.search')} onSearch={setSearchTerm} />
        </View>
        {!isSearching && (
          <IconButton
            variant="soft"
            icon="calendar"
            label={t('calendar.pickDate')}
            onPress={() => setIsPickingDate(true)}
          />
        )}
      </View>
      {!isSearching && (
        <TopTabs key={pickedDate?.getTime()}>
          <TopTab
            label={t('calendar.upcoming')}
            isChosen={dayIndex === null}
            onPress={() => setDayIndex(null)}
          />
          {tabDates.map((date, index) => (
            <TopTab
              key={date}
              label={formatDay(date)}
              isChosen={index === dayIndex}
              onPress={() => setDayIndex(index)}
            />
          ))}
        </TopTabs>
      )}
      {selectedDate && !isSearching ? (
        <DayMatches
          key={selectedDate}
          date={selectedDate}
          onSelect={onSelect}
          onShowUpcoming={() => setDayIndex(null)}
        />
      ) : (
        <UpcomingMatches
          from={toDateString(
            moment(now).subtract(MATCH_DURATION_HOURS, 'hours'),
          )}
          searchTerm={searchTerm}
          onSelect={onSelect}
        />
      )}
      <DatePicker
        open={isPickingDate}
        mode="date"
        value={moment(selectedDate ?? now).toDate()}
        title={t('calendar.pickDate')}
        confirmText={t('common.done')}
        cancelText={t('common.cancel')}
        onConfirm={selectDate}
        onCancel={() => setIsPickingDate(false)}
      />
    </>
  );
}
