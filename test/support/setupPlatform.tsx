jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// React Native's own mock omits `onDismiss`, which iOS calls once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = require('react');
  const { Platform, View } = require('react-native');

  function Modal({ visible, onDismiss, children }) {
    const wasVisibleRef = useRef(false);
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) onDismiss?.();
      wasVisibleRef.current = visible;
    });
    return visible ? <View>{children}</View> : null;
  }
  return { __esModule: true, default: Modal };
});
