import type { Story } from '../story.type';

export const budget: Story = {
  event: {
    title: 'Port Authority results and the tunnel budget',
    topic: 'finance',
    themeColor: '#B45309',
  },
  startsInMinutes: 3 * 24 * 60,
  posts: [
    {
      minute: 0,
      by: 'editor',
      state: 'draft',
      headline: 'Three numbers to look for',
      body: 'Container traffic, the cost of the tunnel so far, and how much of that the toll is meant to cover.',
    },
  ],
};
