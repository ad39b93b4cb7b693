import { PUBLISHER } from '../logins';
import { drawPhoneParts } from '../photos/phone-parts';
import type { Story } from '../story.type';

export const launch: Story = {
  event: {
    title: 'Tern launches a phone that you can mend',
    topic: 'tech',
    moderationMode: 'post',
    themeColor: '#6D28D9',
  },
  startsInMinutes: -480,
  endedAtMinute: 75,
  posts: [
    {
      minute: 1,
      by: 'editor',
      headline: 'A screwdriver on every seat',
      body: 'We are in the old net factory, where Tern has spent four years building its first phone. The invitation said only “Open it”.',
    },
    {
      minute: 12,
      by: 'editor',
      keyMoment: true,
      headline: 'This is the Tern One',
      body: 'A 6.1-inch screen, an aluminium frame and eight ordinary screws. The battery, screen, cameras and charging port all come out, and nothing is glued.',
      photo: {
        svg: drawPhoneParts(),
        caption: 'The Tern One, taken apart.',
        credit: PUBLISHER,
        alt: 'A phone’s screen, frame and back cover beside a screwdriver',
      },
    },
    {
      minute: 21,
      by: 'editor',
      quoteBy: 'Hana Voss, founder of Tern',
      body: 'The best thing we can do for you is not sell you another phone for ten years.',
    },
    {
      minute: 33,
      by: 'editor',
      body: 'Voss drops one on the concrete, on purpose, and hands it to a volunteer from row three. He has a new screen on it in 94 seconds.',
    },
    {
      minute: 48,
      by: 'owner',
      keyMoment: true,
      headline: '£549, and 120 new jobs',
      body: 'A spare battery is £25 and a screen £69. The phones will be put together here, with hiring to start next month.',
    },
    {
      minute: 72,
      by: 'editor',
      headline: 'First impressions',
      body: 'It is thicker than the phone in your pocket, and the camera is slow in dim light. It is also the first one that we have wanted to take apart. Thanks for following along.',
    },
  ],
};
