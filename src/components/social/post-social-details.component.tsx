import type { Post } from '@pressrow/contract/post.type';
import type { CrossPostResult } from '@pressrow/contract/social.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { getNetworkName, NETWORK_ICONS } from '@/src/libs/social-networks';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { SocialCardBox } from './social-card.component';
import { useSocialService } from './useSocialService';

function CrossPostStatus({
  postId,
  result,
}: {
  postId: string;
  result: CrossPostResult;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const service = useSocialService();
  const { isBusy, runAction } = useAsyncAction();
  const { network, error, url } = result;
  const status = isBusy ? 'pending' : result.status;
  const label = t(`social.crossPost.${status}`, {
    network: getNetworkName(network),
    error,
  });
  if (status !== 'failed')
    return (
      <Button
        variant="outline"
        size="small"
        icon={NETWORK_ICONS[network]}
        label={label}
        isBusy={status === 'pending'}
        onPress={() => url && links.open(url).catch(showFailure)}
      />
    );
  return (
    <View className="w-full">
      <Banner
        isInset
        tone="danger"
        message={label}
        action={{
          label: t('social.crossPost.retry'),
          onPress: () =>
            runAction(() => service.retryCrossPost(postId, network)),
        }}
      />
    </View>
  );
}

export function PostSocialDetails({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const mayWrite = useMay('posts.write');
  const { socialItem, socialItemId, crossPostResults = [] } = post;
  return (
    <>
      {socialItem && <SocialCardBox card={socialItem} />}
      {Boolean(socialItemId) && !socialItem && (
        <Banner tone="muted" message={t('social.card.sourceDeleted')} isInset />
      )}
      {post.origin === 'auto-post' && (
        <View className="flex-row">
          <Badge icon="bolt" label={t('social.card.autoPosted')} />
        </View>
      )}
      {mayWrite && crossPostResults.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {crossPostResults.map(result => (
            <CrossPostStatus
              key={`${post.id} ${result.network}`}
              postId={post.id}
              result={result}
            />
          ))}
        </View>
      )}
    </>
  );
}
