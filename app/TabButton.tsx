import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionPressable } from '@/src/shared/ui/ActionPressable';

/** Ignores the second tap on a form's Save button, which hits the tab bar after the form closes. */
export function TabButton({ href, ref, ...pressableProps }: BottomTabBarButtonProps): ReactElement {
  return (
    // The tab bar supplies the context of the button's own tab, which is not focused until pressed.
    <NavigationContext value={undefined}>
      <ActionPressable {...pressableProps} />
    </NavigationContext>
  );
}
