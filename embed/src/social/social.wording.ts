import type { Wording } from '../language/language';

export const socialWording = {
  loadEmbed: [
    'Load from {}',
    'Cargar desde {}',
    'Carregar do {}',
    'Charger depuis {}',
    'Von {} laden',
  ],
  autoPosted: [
    'Posted automatically',
    'Publicación automática',
    'Publicação automática',
    'Publication automatique',
    'Automatischer Beitrag',
  ],
} satisfies Wording;
