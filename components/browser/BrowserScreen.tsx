import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row, StackingRow } from '@/components/ui/Layout';
import { CloseButton } from '@/components/ui/NavigationButtons';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useLinkImportStore, useToastStore } from '@/contexts/StoresContext';
import { createStyleHook } from '@/hooks/createStyleHook';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AddressField } from './AddressField';
import { BrowserMessage } from './BrowserMessage';
import { LoadProgressBar } from './LoadProgressBar';
import { StartPage } from './StartPage';
import { useBrowser } from './useBrowser';

export function BrowserScreen() {
  const { t } = useTranslation(['browser', 'common']);
  const styles = useStyles();
  const { BrowserView } = useServices();
  const importPage = useLinkImportStore((state) => state.importPage);
  const showToast = useToastStore((state) => state.showToast);
  const isOnline = useIsOnline();
  const { session, viewRef, updateSession, openUrl, reloadPage, goBack, goForward } = useBrowser();
  const hasPage = session !== null && !session.hasFailed;
  useHardwareBack(session !== null, goBack);

  const importAction = useAsyncAction(async () => {
    const page = await viewRef.current?.readPage();
    // The view is gone if the browser was closed during the read.
    if (!viewRef.current) return;
    if (!page) return showToast({ kind: 'error', message: t('readFailed') });
    void importPage(page);
    router.dismissTo('/challenge/new');
  });

  const header = (
    <>
      <CloseButton />
      <AddressField url={session?.url} onSubmit={openUrl} />
      {session && <IconButton icon={RotateCw} label={t('reload')} onPress={reloadPage} />}
    </>
  );

  const footer = (
    <StackingRow>
      <Row gap="sm">
        <IconButton icon={ChevronLeft} label={t('back')} isDisabled={!session} onPress={goBack} />
        <IconButton
          icon={ChevronRight}
          label={t('forward')}
          isDisabled={!session?.canGoForward}
          onPress={goForward}
        />
      </Row>
      <Button
        label={t('usePage')}
        isDisabled={!hasPage}
        isBusy={importAction.isPending}
        isFlexible
        onPress={importAction.runAction}
      />
    </StackingRow>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={styles.viewport}>
        {!session &&
          (isOnline ? <StartPage onOpenUrl={openUrl} /> : <BrowserMessage kind="offline" />)}
        {session && (
          // A failed view stays mounted below the message, so that its history remains usable.
          <Column aria-hidden={session.hasFailed} isFlexible>
            <BrowserView
              key={session.viewKey}
              ref={viewRef}
              initialUrl={session.initialUrl}
              onStateChange={updateSession}
            />
          </Column>
        )}
        {session?.hasFailed && (
          <BrowserMessage kind={isOnline ? 'loadFailed' : 'offline'}>
            <Button label={t('common:actions.retry')} variant="secondary" onPress={reloadPage} />
          </BrowserMessage>
        )}
        {hasPage && session.progress < 1 && <LoadProgressBar progress={session.progress} />}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: {
    flex: 1,
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
