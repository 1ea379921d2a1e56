import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';

type BannerFrameProps = {
  warning: string | null;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** The banner joins the top inset, so bars move clear of it while a canvas stays put under the pen. */
export function BannerFrame({ warning, action, children }: BannerFrameProps) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const top = warning ? Math.max(height, insets.top) : insets.top;
  const remaining = useMemo(() => ({ ...insets, top }), [insets, top]);

  // Phones do not read out an alert by themselves.
  useEffect(() => {
    if (warning) AccessibilityInfo.announceForAccessibility(warning);
  }, [warning]);

  return (
    <>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      {warning && (
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          className="absolute inset-x-0 top-0 flex-row items-center justify-center gap-2 bg-error-container px-4"
          style={{ paddingTop: insets.top }}
        >
          <Icon name="alert" size={18} color="onErrorContainer" />
          <AppText variant="detail" tone="onErrorContainer" role="alert" className="shrink py-2.5">
            {warning}
          </AppText>
          {action && <Button {...action} kind="onError" className="-mx-3" />}
        </View>
      )}
    </>
  );
}
