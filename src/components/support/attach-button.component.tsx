import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/ui/button';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import type { FileSource } from '@/src/service/support/support-file.service';

interface AttachButtonProps {
  isBusy: boolean;
  onSelectSource(source: FileSource): void;
}

export function AttachButton({
  isBusy,
  onSelectSource,
}: AttachButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="soft"
        icon="plus"
        label={t('support.attachment.add')}
        isBusy={isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('support.attachment.add')}
          actions={[
            {
              icon: 'picture-o',
              label: t('support.attachment.gallery'),
              onPress: () => onSelectSource('gallery'),
            },
            {
              icon: 'file-o',
              label: t('support.attachment.document'),
              onPress: () => onSelectSource('document'),
            },
          ]}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
