import type { Match } from '@pressrow/contract/sports.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ConfirmSheet } from '@/src/components/ui/confirm-sheet';
import { SheetFrame } from '@/src/components/ui/sheet-frame';
import { MatchCalendar } from './match-calendar.component';

interface MatchPickerProps {
  isOpen: boolean;
  onSelect(match: Match): void;
  onClose(): void;
}

export function MatchPicker({
  isOpen,
  onSelect,
  onClose,
}: MatchPickerProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  function selectMatch(match: Match): void {
    onSelect(match);
    onClose();
  }

  return (
    <SheetFrame
      isOpen={isOpen}
      title={t('eventForm.matchPicker')}
      onClose={onClose}
    >
      {/* A virtualized list needs a height. This one shrinks to the space that the sheet has. */}
      <View className="shrink" style={{ height }}>
        <MatchCalendar onSelect={selectMatch} />
      </View>
      {isOpen && <ConfirmSheet />}
    </SheetFrame>
  );
}
