import { PBP_MODES } from '@pressrow/contract/event.type';
import type { Match } from '@pressrow/contract/sports.type';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MatchPicker } from '@/src/components/sports/match-picker.component';
import { IconButton } from '@/src/components/ui/button';
import { ChoiceChips } from '@/src/components/ui/chips';
import { Field, fieldBox } from '@/src/components/ui/field';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import { formatMatchSubtitle, formatMatchTitle } from '@/src/libs/match-text';
import { useMatch } from '@/src/store/useMatch';
import type { EventFieldProps } from './event-form.type';

export interface MatchFieldsProps extends EventFieldProps {
  onSelectMatch(match: Match): void;
}

function PlayByPlayModeField({
  control,
  readOnly,
}: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'pbpMode' });
  return (
    <Field
      label={t('eventForm.playByPlay')}
      hint={t(`eventForm.pbpModes.${field.value}Hint`)}
    >
      <ChoiceChips
        label={t('eventForm.playByPlay')}
        options={PBP_MODES.map(value => ({
          value,
          label: t(`eventForm.pbpModes.${value}`),
        }))}
        value={field.value}
        disabled={readOnly}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function MatchFields({
  control,
  readOnly,
  onSelectMatch,
}: MatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'matchId' });
  const { data: match } = useMatch(field.value);
  const [isPicking, setIsPicking] = useState(false);
  const isLinked = field.value !== null;
  const fallbackTitle = t(
    isLinked ? 'eventForm.linkedMatch' : 'eventForm.pickMatch',
  );
  const title = match ? formatMatchTitle(match) : fallbackTitle;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <Field
        label={t('eventForm.match')}
        hint={isLinked ? undefined : t('eventForm.matchHint')}
        error={fieldState.error?.message}
      >
        <View className={fieldBox({ isInvalid: fieldState.invalid, readOnly })}>
          <Pressable
            aria-label={`${t('eventForm.match')}: ${title}`}
            disabled={readOnly}
            className="flex-1 flex-row items-center gap-3 px-4 py-3"
            onPress={openPicker}
          >
            <Icon name="futbol-o" size={16} />
            <View className="flex-1">
              <Text tone={isLinked ? 'ink' : 'muted'}>{title}</Text>
              {match && (
                <Text variant="secondary">{formatMatchSubtitle(match)}</Text>
              )}
            </View>
          </Pressable>
          {isLinked && !readOnly && (
            <IconButton
              icon="times-circle"
              label={t('eventForm.unlinkMatch')}
              className="mr-1"
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
        <MatchPicker
          isOpen={isPicking}
          onSelect={onSelectMatch}
          onClose={() => setIsPicking(false)}
        />
      </Field>
      {isLinked && (
        <PlayByPlayModeField control={control} readOnly={readOnly} />
      )}
    </>
  );
}
