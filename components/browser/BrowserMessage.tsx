import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ILLUSTRATIONS = {
  start: { icon: Globe, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'warning' },
  loadFailed: { icon: CircleAlert, tone: 'warning' },
} as const;

interface BrowserMessageProps {
  kind: keyof typeof ILLUSTRATIONS;
  children?: ReactNode;
}

/** A native page that covers the web view's area. */
export function BrowserMessage({ kind, children }: BrowserMessageProps) {
  const { t } = useTranslation('browser');
  const styles = useStyles();
  const title = t(`${kind}.title`);
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.cover}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<IconTile {...ILLUSTRATIONS[kind]} size={72} isRound />}
        title={title}
        message={t(`${kind}.message`)}
      >
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingTop: spacing.xl, paddingHorizontal: spacing.screen },
}));
