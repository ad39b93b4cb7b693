import { useEffect, useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { addConfirmHost, useConfirm } from '@/src/store/useConfirm';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

/** Shows what `confirm` asks. The app has one, and so has each sheet, since iOS stacks a modal only on the one that holds it. */
export function ConfirmSheet(): ReactNode {
  const { t } = useTranslation();
  const host = useId();
  const question = useConfirm(({ asking }) =>
    asking?.host === host ? asking : null,
  );
  const [answer, setAnswer] = useState<boolean | null>(null);

  useEffect(() => addConfirmHost(host), [host]);

  if (!question) return null;
  const decline = (): void => setAnswer(given => given ?? false);
  return (
    <SheetFrame
      isOpen={answer === null}
      title={question.title}
      onClose={decline}
      onClosed={() => {
        question.answer(answer === true);
        setAnswer(null);
      }}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-2 px-5 pb-4 pt-1">
          <Text tone="muted" className="pb-3">
            {question.message}
          </Text>
          <Button
            variant={question.isDestructive ? 'danger' : 'solid'}
            label={question.confirmLabel}
            onPress={() => setAnswer(given => given ?? true)}
          />
          <Button
            variant="outline"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={decline}
          />
        </View>
      </ScrollView>
    </SheetFrame>
  );
}
