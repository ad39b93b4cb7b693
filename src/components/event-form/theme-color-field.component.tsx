import { DEFAULT_THEME_COLOR } from '@pressrow/contract/event-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/src/components/ui/field';
import { FormInput } from '@/src/components/ui/form';
import { Icon } from '@/src/components/ui/icon';
import { VERBATIM } from '@/src/components/ui/input';
import { Pressable } from '@/src/components/ui/pressable';
import type { EventFieldProps } from './event-form.type';

const PRESET_COLORS = [
  { name: 'teal', hex: DEFAULT_THEME_COLOR },
  { name: 'blue', hex: '#1D4ED8' },
  { name: 'violet', hex: '#6D28D9' },
  { name: 'crimson', hex: '#BE123C' },
  { name: 'orange', hex: '#B45309' },
  { name: 'charcoal', hex: '#374151' },
] as const;

export function ThemeColorField({
  control,
  readOnly,
}: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'themeColor' });
  const selectedHex = field.value.toUpperCase();
  return (
    <>
      <Field label={t('eventForm.themeColor')}>
        <View
          role="radiogroup"
          aria-label={t('eventForm.themeColor')}
          className="flex-row flex-wrap gap-1"
        >
          {PRESET_COLORS.map(({ name, hex }) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`eventForm.colors.${name}`)}
              aria-checked={hex === selectedHex}
              disabled={readOnly}
              className="items-center justify-center"
              onPress={() => field.onChange(hex)}
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full"
                style={{ backgroundColor: hex }}
              >
                {hex === selectedHex && (
                  <Icon name="check" size={16} color="on-header" />
                )}
              </View>
            </Pressable>
          ))}
        </View>
      </Field>
      <FormInput
        control={control}
        name="themeColor"
        label={t('eventForm.colorCode')}
        readOnly={readOnly}
        {...VERBATIM}
      />
    </>
  );
}
