import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './Layout';

interface CardHeaderProps {
  title: string;
  variant?: 'label' | 'overline';
  /** Shown opposite the title, or below it if both do not fit. */
  children: ReactNode;
}

export function CardHeader({ title, variant = 'label', children }: CardHeaderProps) {
  return (
    <Row justify="space-between" isWrapping>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
