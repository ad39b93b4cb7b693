import type { SocialItemFilter } from '@pressrow/contract/social.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import { getNetworkName, NETWORK_ICONS } from '@/src/libs/social-networks';

export interface EmptyStreamProps {
  filter: SocialItemFilter;
  hasRules: boolean;
  onFilterChange(filter: SocialItemFilter): void;
  onOpenRules(): void;
}

const STATE_ICONS = {
  new: 'check',
  added: 'plus',
  dismissed: 'times',
} as const;

export function EmptyStream({
  filter: { state = 'new', network },
  hasRules,
  onFilterChange,
  onOpenRules,
}: EmptyStreamProps): ReactNode {
  const { t } = useTranslation();
  if (network)
    return (
      <EmptyState
        icon={NETWORK_ICONS[network]}
        title={t('social.empty.filtered', { network: getNetworkName(network) })}
        hint={t(
          network === 'reddit'
            ? 'social.empty.redditHint'
            : 'social.empty.filteredHint',
        )}
        action={{
          label: t('social.empty.clearFilter'),
          onPress: () => onFilterChange({ state }),
        }}
      />
    );
  if (state === 'new' && !hasRules)
    return (
      <EmptyState
        icon="hashtag"
        title={t('social.empty.noRules')}
        hint={t('social.empty.noRulesHint')}
        action={{
          label: t('social.empty.chooseSources'),
          onPress: onOpenRules,
        }}
      />
    );
  return (
    <EmptyState
      icon={STATE_ICONS[state]}
      title={t(`social.empty.${state}`)}
      hint={t(`social.empty.${state}Hint`)}
    />
  );
}
