import { chatStyles } from '../chat/chat.styles';
import { liveblogStyles } from '../liveblog/liveblog.styles';
import { postStyles } from '../post/post.styles';
import { socialStyles } from '../social/social.styles';
import { sportsStyles } from '../sports/sports.styles';
import { baseStyles } from './base.styles';

export const STYLES = [
  baseStyles,
  liveblogStyles,
  postStyles,
  chatStyles,
  socialStyles,
  sportsStyles,
].join('');
