import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

interface TitledTextProps {
  title: string;
  caption: string;
  titleColor?: ColorName;
  captionColor?: ColorName;
  maxTitleLineCount?: number;
}

/** A title above its caption. It takes the remaining width of a `Row`. */
export function TitledText(props: TitledTextProps) {
  const { title, caption, titleColor, captionColor, maxTitleLineCount } = props;
  return (
    <Column gap="none" isFlexible>
      <AppText variant="label" color={titleColor} numberOfLines={maxTitleLineCount}>
        {title}
      </AppText>
      <AppText variant="caption" color={captionColor}>
        {caption}
      </AppText>
    </Column>
  );
}
