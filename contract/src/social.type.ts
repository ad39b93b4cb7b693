import type { RowChange } from './change.type';

export type SocialChange = RowChange<
  'social.item',
  { id: string; stamp: number }
>;

export interface SocialPostFields {
  socialItemId?: string | null;
}
export interface PublicSocialPostFields {
  socialItem?: null;
}
