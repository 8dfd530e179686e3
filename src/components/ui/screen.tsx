/** The frame of every screen: safe areas, title, scrolling, and room for the keyboard. */
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { Platform, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/use-go-back';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { useClaimFooterRoom } from './footer-room';
import { Icon } from './icon';
import { AboveKeyboard, FieldScroll } from './keyboard';
import { PlainScroll } from './plain-scroll';
import { Tap } from './tap';
import { textColumn, Txt } from './txt';

interface HeaderProps {
  title: string;
  /** Cuts short a title that holds the user's own words. */
  titleLines?: number;
  /** The screen is a tab, or has nothing to go back to. */
  tab?: boolean;
  /** The small line above the title. */
  eyebrow?: string;
  /** Stands before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** Names the browser's window after the screen in focus. */
function useWindowTitle(title: string): void {
  const appName = useWords(commonWords)('appName');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web')
        document.title = title === appName ? title : `${title} · ${appName}`;
    }, [title, appName])
  );
}

function ScreenHeader({
  title,
  titleLines,
  tab,
  eyebrow,
  leading,
  actions,
}: HeaderProps): ReactNode {
  const t = useWords(commonWords);
  const goBack = useGoBack();
  useWindowTitle(title);
  return (
    <View className="flex-row flex-wrap items-end justify-end gap-x-2 pb-3">
      {leading}
      <View className={tab ? 'pt-4' : ''} style={textColumn(80)}>
        {tab ? (
          <Txt kind="label" maxFontSizeMultiplier={1.4}>
            {eyebrow ?? t('appName')}
          </Txt>
        ) : (
          <Tap
            repeats
            onPress={goBack}
            className="z-10 -mb-2.5 -ml-1 min-h-11 flex-row items-center self-start pr-6">
            <Icon name="chevron-back" size={16} tone="faint" />
            <Txt kind="label">{t('back')}</Txt>
          </Tap>
        )}
        {!tab && eyebrow ? (
          <Txt kind="label" tone="accent">
            {eyebrow}
          </Txt>
        ) : null}
        <Txt kind="title" role="heading" aria-level={1} numberOfLines={titleLines}>
          {title}
        </Txt>
      </View>
      {actions ? <View className="flex-row items-center gap-1">{actions}</View> : null}
    </View>
  );
}

const TAB_BAR_HEIGHT = 58;

function Footer({ overTabs, children }: { overTabs: boolean; children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  useClaimFooterRoom(height + (overTabs ? TAB_BAR_HEIGHT : 0));
  return (
    <View className="bg-page" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Divider bold />
      {children}
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** Off where the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Room for two panes at desktop width. */
  wide?: boolean;
  /** Fills the width behind the status bar and the title, in place of the page's colour. */
  headerColour?: string;
  /** With `tab`: no tab bar stands between the screen and the phone's home bar. */
  noTabBar?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  scroll = true,
  wide,
  headerColour,
  noTabBar,
  footer,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const desktop = useIsDesktop();
  const column = `w-full self-center ${desktop ? 'px-8' : 'px-4'} ${wide && desktop ? 'max-w-6xl' : 'max-w-2xl'}`;
  const inTabs = Boolean(header.tab) && !noTabBar;
  const bottom = inTabs ? 0 : insets.bottom;
  // The tabs have no fields, so Home opens without the animations that follow a keyboard.
  const Scroll = inTabs ? PlainScroll : FieldScroll;
  const foot = footer ? (
    <Footer overTabs={inTabs && !desktop}>
      <View className={`${column} gap-2 py-3`}>{footer}</View>
    </Footer>
  ) : null;

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <View style={{ paddingTop: insets.top + (desktop ? 16 : 0), backgroundColor: headerColour }}>
        <View className={column}>
          <ScreenHeader {...header} />
        </View>
      </View>
      {scroll ? (
        <Scroll footer={foot} restsAt={bottom}>
          <View className={`${column} gap-5 pb-8 pt-1`}>{children}</View>
        </Scroll>
      ) : (
        <AboveKeyboard style={{ flex: 1 }}>
          <View className={`${column} flex-1 gap-3 pt-1`}>{children}</View>
          {foot}
        </AboveKeyboard>
      )}
    </View>
  );
}

/** Two panes: side by side at desktop width, one above the other on a phone. */
export function Panes({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const desktop = useIsDesktop();
  const pane = desktop ? 'flex-1 gap-5' : 'gap-5';
  return (
    <View className={desktop ? 'flex-row items-start gap-8' : 'gap-5'}>
      <View className={pane}>{first}</View>
      <View className={pane}>{second}</View>
    </View>
  );
}
