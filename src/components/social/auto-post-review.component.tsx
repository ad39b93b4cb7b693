import type { RulePreview } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { ScrollBody } from '@/src/components/ui/screen';
import { Text } from '@/src/components/ui/text';
import { failureText } from '@/src/libs/i18n';
import { getCardTitle } from '@/src/libs/social-networks';
import { useAsyncAction } from '@/src/store/useAsyncAction';

interface AutoPostReviewProps {
  preview: RulePreview;
  onConfirm(): Promise<void>;
  onBack(): void;
}

/** The step before a rule is saved with auto-post on: the recent items that it matches. */
export function AutoPostReview({
  preview: { items, matchCount, scannedCount, isOpenToAnyone },
  onConfirm,
  onBack,
}: AutoPostReviewProps): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>(null);
  const { isBusy, runAction } = useAsyncAction(setFailure);
  return (
    <ScrollBody
      footer={
        <>
          {Boolean(failure) && !isBusy && (
            <Banner tone="danger" message={failureText(failure)} isInset />
          )}
          <Button
            icon="bolt"
            label={t('social.rules.saveAndStart')}
            isBusy={isBusy}
            onPress={() => runAction(onConfirm)}
          />
          <Button
            variant="ghost"
            size="small"
            label={t('common.back')}
            onPress={onBack}
          />
        </>
      }
    >
      <View className="gap-3">
        {isOpenToAnyone && (
          <Banner
            tone="warning"
            message={t('social.rules.openToAnyone')}
            isInset
          />
        )}
        <View className="px-1">
          <Text variant="title">
            {scannedCount > 0
              ? t('social.rules.previewCount', { matchCount, scannedCount })
              : t('social.rules.previewEmpty')}
          </Text>
          <Text variant="secondary">{t('social.rules.previewHint')}</Text>
        </View>
        {items.map(item => (
          <View
            key={item.id}
            className="items-start gap-1 rounded-2xl border border-line p-3"
          >
            <Text variant="strong" numberOfLines={1} className="max-w-full">
              {getCardTitle(item)}
            </Text>
            <Text
              variant="secondary"
              tone="ink"
              numberOfLines={3}
              className="max-w-full"
            >
              {item.text || item.permalink}
            </Text>
            {item.holdReason !== null && (
              <Badge
                tone="warning"
                label={t('social.rules.neverAutoPosted', {
                  reason: t(`social.holdReasons.${item.holdReason}`),
                })}
              />
            )}
          </View>
        ))}
      </View>
    </ScrollBody>
  );
}
