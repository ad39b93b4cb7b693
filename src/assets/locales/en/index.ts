export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as console } from './console.json';
export { default as eventForm } from './event-form.json';
export { default as events } from './events.json';
export { default as posts } from './posts.json';
export { default as settings } from './settings.json';
