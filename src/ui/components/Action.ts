import type { IconName } from './Icon';

export interface Action {
  readonly label: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
}
