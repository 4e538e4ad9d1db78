import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../browser/Icon';

interface ButtonProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  readonly onClick: () => void;
}

/** Put several in a `<div className="buttons">`. */
export function Button({ label, icon, isDisabled, onClick }: ButtonProps): ReactElement {
  return (
    <button className="button" disabled={isDisabled} onClick={onClick}>
      {icon && <Icon name={icon} size={16} />}
      {label}
    </button>
  );
}
