import { PUBLISHER } from '../logins';
import { drawStadium } from '../photos/stadium';
import type { Story } from '../story.type';

export const match: Story = {
  event: {
    title: 'Harbour City v Northgate Rovers: cup semi-final',
    topic: 'sports',
    moderationMode: 'pre',
  },
  startsInMinutes: -124,
  posts: [
    {
      minute: 1,
      by: 'editor',
      headline: 'Welcome to Quay Road',
      body: 'City have not reached a final in 31 years. Rovers have been to three of the last five. All 24,000 seats are sold, the wind is coming straight off the water, and kick-off is in half an hour.',
    },
    {
      minute: 8,
      by: 'editor',
      headline: 'Team news: Adeyemi starts',
      body: 'The 19-year-old gets his first cup start, on the left.\n\nHarbour City: Novak; Reid, Castellanos, Brandt, Oyelaran; Whitlock, Sato, Ferreira; Doyle, Marchetti, Adeyemi.\n\nNorthgate Rovers: Pryce; Haugen, Mbeki, Toal, Varga; Kerr, Diallo, Ashby; Lund, Kowalczyk, Bell.',
    },
    {
      minute: 19,
      by: 'owner',
      quoteBy: 'Ines Calloway, Harbour City manager',
      body: 'I told them that half this town was not born the last time. Go and give them something to bore their grandchildren with.',
    },
    {
      minute: 30,
      by: 'editor',
      body: '1 min: We are under way. City, in red, are kicking towards the Ferry End and into the wind.',
    },
    {
      minute: 39,
      by: 'editor',
      body: '9 min: Adeyemi goes past Haugen as if he had stopped to tie a lace. The cross is a yard behind Marchetti.',
    },
    {
      minute: 53,
      by: 'editor',
      keyMoment: true,
      headline: 'Goal! City 0–1 Rovers (Kowalczyk, 23)',
      body: 'Rovers’ first corner, and the wind does the rest. Novak comes for it, the ball stops dead in the air, and Kowalczyk nods in from two yards.',
    },
    {
      minute: 67,
      by: 'editor',
      body: '37 min: Off the bar! Sato’s free kick beats the wall and Pryce, comes down on the line and spins out. The Ferry End had already started singing.',
    },
    {
      minute: 77,
      by: 'editor',
      keyMoment: true,
      headline: 'Half-time: City 0–1 Rovers',
      body: 'Nine shots to two, and City trail. They have the wind behind them after the break.',
      photo: {
        svg: drawStadium(),
        caption: 'Nobody in the Ferry End has gone for a pie.',
        credit: PUBLISHER,
        alt: 'A full stand of red shirts behind a floodlit goal',
      },
    },
    {
      minute: 84,
      by: 'owner',
      pinned: true,
      headline: 'Getting home',
      body: 'The last ferry will wait for extra time and penalties, if there are any. Quay Road is closed to cars until an hour after the final whistle.',
    },
    {
      minute: 92,
      by: 'editor',
      body: '46 min: Off we go again. One change for City: Quinn replaces Doyle, who was limping before the break.',
    },
    {
      minute: 105,
      by: 'editor',
      keyMoment: true,
      headline: 'Goal! City 1–1 Rovers (Adeyemi, 58)',
      body: 'What a way to score your first. He takes Sato’s pass on the touchline, cuts inside two defenders and bends it into the far corner. The press box is shaking.',
    },
    {
      minute: 114,
      by: 'editor',
      keyMoment: true,
      headline: 'Red card: Haugen (Rovers, 67)',
      body: 'He has been chasing Adeyemi all game and finally catches him, at about knee height. A second yellow, and no complaints.',
    },
    {
      minute: 122,
      by: 'editor',
      body: '75 min: Rovers have everyone behind the ball, and Pryce is taking an age over each goal kick. City have had four corners in five minutes.',
    },
  ],
};
