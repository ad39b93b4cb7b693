import type { FontAwesomeIconName } from '@react-native-vector-icons/fontawesome/static';

export type IconName = FontAwesomeIconName | 'x-logo';

export interface Action {
  label: string;
  onPress(): void;
}

export interface IconAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}
