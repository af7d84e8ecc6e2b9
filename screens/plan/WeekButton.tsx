import { Button, type ButtonProps } from '../../components';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** A button that drops its icon in a narrow window, so that two fit in one row. */
export function WeekButton({ icon, ...buttonProps }: ButtonProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Button
      size={isNarrow ? 'small' : 'medium'}
      icon={isNarrow ? undefined : icon}
      className="grow"
      {...buttonProps}
    />
  );
}
