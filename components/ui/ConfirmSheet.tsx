import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children' | 'footer'> {
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  failureMessage?: string;
  /** The sheet closes when it resolves, and shows `failureMessage` if it rejects. */
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  failureMessage,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    sheetProps.onRequestClose();
  });

  function cancelConfirmation(): void {
    confirmAction.clearFailure();
    sheetProps.onRequestClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onRequestClose={cancelConfirmation}
      footer={
        <>
          {confirmAction.hasFailed && <Notice message={failureMessage ?? t('errors.save')} />}
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isBusy={confirmAction.isPending}
            onPress={confirmAction.runAction}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            isDisabled={confirmAction.isPending}
            onPress={cancelConfirmation}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
