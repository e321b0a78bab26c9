import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { AppText } from './AppText';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends Pick<
  SheetPanelProps,
  'isOpen' | 'children' | 'footer' | 'onRequestClose'
> {
  title: string;
  /** Called once the native modal is gone. iOS cannot present or dismiss another one earlier. */
  onClosed?(): void;
}

export function Sheet({ title, onClosed, ...panelProps }: SheetProps) {
  const { isOpen, onRequestClose } = panelProps;
  // The modal stays visible during the exit animation.
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // A reminder tap or a share can open another screen while the sheet is open.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && !isFocused) onRequestClose();
  }, [isFocused, isOpen, onRequestClose]);

  function hideModal(): void {
    setIsVisible(false);
    // Android does not call `onDismiss`.
    if (Platform.OS === 'android') onClosed?.();
  }

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <SheetPanel
        {...panelProps}
        header={
          <AppText role="heading" variant="heading" isFlexible>
            {title}
          </AppText>
        }
        onExitAnimationEnd={hideModal}
      />
    </Modal>
  );
}
