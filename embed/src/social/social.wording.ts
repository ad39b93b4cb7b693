import type { Wording } from '../language/language';

export const socialWording = {
  loadEmbed: [
    'Load from {}',
    'Cargar desde {}',
    'Carregar do {}',
    'Charger depuis {}',
    'Von {} laden',
  ],
  viewOn: [
    'View on {}',
    'Ver en {}',
    'Ver no {}',
    'Voir sur {}',
    'Auf {} ansehen',
  ],
  edited: ['Edited', 'Editado', 'Editado', 'Modifié', 'Bearbeitet'],
  autoPosted: [
    'Posted automatically',
    'Publicación automática',
    'Publicação automática',
    'Publication automatique',
    'Automatischer Beitrag',
  ],
} satisfies Wording;
