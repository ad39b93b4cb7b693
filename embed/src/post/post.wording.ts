import type { Wording } from '../language/language';

export const postWording = {
  pinned: ['Pinned', 'Fijado', 'Fixado', 'Épinglé', 'Angeheftet'],
  earlier: [
    'Earlier post',
    'Publicación anterior',
    'Publicação anterior',
    'Publication antérieure',
    'Früherer Beitrag',
  ],
  keyMoment: [
    'Key moment',
    'Momento clave',
    'Momento-chave',
    'Moment clé',
    'Schlüsselmoment',
  ],
  correction: [
    'Correction',
    'Corrección',
    'Correção',
    'Correction',
    'Korrektur',
  ],
  updated: [
    'Updated {}',
    'Actualizado: {}',
    'Atualizado: {}',
    'Mis à jour : {}',
    'Aktualisiert: {}',
  ],
  filed: [
    'Filed at {}',
    'Escrito: {}',
    'Escrito: {}',
    'Rédigé : {}',
    'Verfasst: {}',
  ],
  photo: ['Photo', 'Foto', 'Foto', 'Photo', 'Foto'],
  share: ['Share', 'Compartir', 'Compartilhar', 'Partager', 'Teilen'],
  copied: [
    'Link copied',
    'Enlace copiado',
    'Link copiado',
    'Lien copié',
    'Link kopiert',
  ],
} satisfies Wording;
