import { findLinks } from '@pressrow/contract/find-links';
import { getUrlNetwork } from '@pressrow/contract/social-host';
import type { SocialItem } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftEditor } from '@/src/components/composer/useDraft';
import { Button } from '@/src/components/ui/button';
import { NETWORK_ICONS } from '@/src/libs/social-networks';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { AddItemSheet } from './add-item-sheet.component';
import { useSocialService } from './useSocialService';

/** Offers to publish a network's link in the draft as a card, with the rest of the body as the editor's words. */
export function ComposerLinkOffer({
  editor: { draft, updateDraft },
}: {
  editor: DraftEditor;
}): ReactNode {
  const { t } = useTranslation();
  const service = useSocialService();
  const { isBusy, runAction } = useAsyncAction();
  const [imported, setImported] = useState<{
    item: SocialItem;
    link: string;
  } | null>(null);
  const link = findLinks(draft.body).find(url => getUrlNetwork(url) !== 'news');
  return (
    <>
      {link !== undefined && (
        <Button
          variant="soft"
          size="small"
          icon={NETWORK_ICONS[getUrlNetwork(link)]}
          label={t('social.link.makeCard')}
          className="mx-4 mt-2"
          isBusy={isBusy}
          onPress={() =>
            runAction(async () =>
              setImported({ item: await service.importLink(link), link }),
            )
          }
        />
      )}
      {imported && (
        <AddItemSheet
          initialItem={imported.item}
          initialBody={draft.body.replace(imported.link, '').trim()}
          onAdded={() => updateDraft({ body: '' })}
          onClosed={() => setImported(null)}
        />
      )}
    </>
  );
}
