import { liveblogStyles } from '../liveblog/liveblog.styles';
import { postStyles } from '../post/post.styles';
import { baseStyles } from './base.styles';

export const STYLES = [baseStyles, liveblogStyles, postStyles].join('');
