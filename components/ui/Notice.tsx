import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable, touchTargetStyle } from './Touchable';

interface NoticeProps {
  message: string;
  /** A second sentence, on its own line. */
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  link?: { label: string; onPress(): void };
}

/** An inline message. Screen readers announce it when it appears. */
export function Notice({
  message,
  detail,
  icon = CircleAlert,
  tone = 'warning',
  link,
}: NoticeProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  useAnnouncement(detail ? `${message}\n${detail}` : message);

  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Column gap="none" isFlexible>
        <AppText variant={detail ? 'captionStrong' : 'caption'} color={foreground}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={foreground}>
            {detail}
          </AppText>
        )}
        {link && (
          <Touchable role="link" label={link.label} onPress={link.onPress} style={styles.link}>
            <AppText variant="captionStrong" color={foreground} style={styles.linkLabel}>
              {link.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
  link: { ...touchTargetStyle, marginVertical: -11 },
  linkLabel: { textDecorationLine: 'underline' },
});
