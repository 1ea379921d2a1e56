import { View, type ViewProps } from 'react-native';
import { useElevation } from '@/theme';
import { PaperGrain } from '../primitives/PaperGrain';

/** The floating surface of menus, dialogs and the tool tray. */
export function Panel({ className = '', style, children, ...rest }: ViewProps) {
  const shadow = useElevation('floating');
  return (
    <View
      className={`overflow-hidden rounded-card border border-outline-variant bg-surface-container ${className}`}
      style={[shadow, style]}
      {...rest}
    >
      <PaperGrain />
      {children}
    </View>
  );
}
