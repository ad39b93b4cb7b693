import { PUBLISHER } from '../logins';
import { drawCountingHall } from '../photos/counting-hall';
import type { Story } from '../story.type';

export const election: Story = {
  event: {
    title: 'Election night: who will run the city council?',
    topic: 'news',
    moderationMode: 'post',
    themeColor: '#1D4ED8',
  },
  startsInMinutes: -260,
  posts: [
    {
      minute: 1,
      by: 'owner',
      keyMoment: true,
      headline: 'Polls have closed',
      body: 'The ballot boxes are on their way to the Corn Exchange, where 180 counters are waiting. We will be here until the last ward declares.',
    },
    {
      minute: 6,
      by: 'owner',
      pinned: true,
      headline: 'What to watch for',
      body: 'All 45 seats are up, so 23 wins control.\n\nThe Civic Party has run the council for twelve years and holds 25. Harbour First, founded two years ago to fight the tunnel toll, is standing in every ward.',
    },
    {
      minute: 64,
      by: 'editor',
      headline: 'Turnout is 52%',
      body: 'That is up eleven points, and the highest at a council election here since the wards were redrawn. In Saltmarsh, people were still queueing when the doors shut.',
    },
    {
      minute: 112,
      by: 'owner',
      keyMoment: true,
      headline: 'Harbour First takes Saltmarsh',
      body: 'The first result of the night, and all three seats change hands. The tunnel comes up in this ward, so a win was expected. A majority of 1,400 was not.',
    },
    {
      minute: 131,
      by: 'owner',
      quoteBy: 'Dele Harcourt, leader of Harbour First',
      body: 'They said we were a petition with a logo. Well, the petition has councillors now.',
    },
    {
      minute: 178,
      by: 'owner',
      body: 'The Civic Party holds Old Town, Beacon Hill and St Anne’s, each with a smaller majority. Its agents have stopped pacing and started doing sums.',
    },
    {
      minute: 221,
      by: 'owner',
      keyMoment: true,
      headline: 'Recount in the leader’s ward',
      body: 'Council leader Ruth Penhale is said to be 14 votes behind in Ropewalk. The bundles are going back on the tables.',
      photo: {
        svg: drawCountingHall(),
        caption: 'The Ropewalk recount begins at the Corn Exchange.',
        credit: PUBLISHER,
        alt: 'Three rows of counters at long tables of ballot papers',
      },
    },
    {
      minute: 251,
      by: 'owner',
      headline: 'After 36 of 45 seats',
      body: 'Civic Party 16\nHarbour First 14\nGreen Alliance 6\n\nOnly the Civic Party has a likely route to 23, and it runs through Ropewalk.',
    },
  ],
};
