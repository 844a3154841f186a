import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "../../lib/navigation/go-back";
import { CARD_GAP, GUTTER, READABLE } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Heading, type HeadingProps } from "./heading";
import { Row } from "./layout";
import { OfflineBanner } from "./offline-banner";
import { SquareButton } from "./square-button";

interface ScreenProps extends HeadingProps {
  /** Square buttons at the end of the header. */
  actions?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

export function SettingsButton({ floating = false }: { floating?: boolean }): ReactNode {
  return (
    <SquareButton
      name="Settings"
      icon="settings-outline"
      kind={floating ? "floating" : "card"}
      onPress={() => router.navigate("/settings")}
    />
  );
}

/** The frame of a tab: a large title on the page itself, and the way to Settings. */
export function TabScreen({
  actions,
  offlineMessage,
  children,
  ...heading
}: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="main" style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.band}>
        <Heading kind="title" {...heading} />
        {actions}
        <SettingsButton />
      </Row>
      <OfflineBanner message={offlineMessage} style={[styles.band, styles.flushTop]} />
      {children}
    </View>
  );
}

interface DetailScreenProps extends ScreenProps {
  /** The title is a vehicle's code. */
  codeTitle?: boolean;
  /** Large buttons, the primary one last. */
  footer?: ReactNode;
}

/** The frame of a screen opened over the tabs. */
export function DetailScreen({
  codeTitle,
  actions,
  offlineMessage,
  footer,
  children,
  ...heading
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, !footer && { paddingBottom: bottom }]}>
      <View style={[styles.topBar, { paddingTop: top }]}>
        <Row gap={12} style={styles.band}>
          <SquareButton name="Back" icon="arrow-back" kind="sunken" onPress={goBack} />
          <Heading kind={codeTitle ? "codeTitle" : "section"} {...heading} />
          {actions}
        </Row>
        <OfflineBanner message={offlineMessage} style={[styles.band, styles.flushTop]} />
      </View>
      {children}
      {!!footer && <BottomBar inset={bottom}>{footer}</BottomBar>}
    </View>
  );
}

export function BottomBar({
  inset = 0,
  children,
}: {
  inset?: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bottomBar, { paddingBottom: inset }]}>
      <Row style={styles.band}>{children}</Row>
    </View>
  );
}

/** Cards in a scrolling column of readable width. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

/** What stays put between a header and its list. A `ChipRow` brings its own gutters. */
export function Toolbar({
  edgeToEdge = false,
  children,
}: {
  edgeToEdge?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={edgeToEdge ? styles.strip : styles.toolbar}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  band: { ...READABLE, paddingHorizontal: GUTTER, paddingVertical: 12 },
  flushTop: { paddingTop: 0 },
  topBar: { backgroundColor: palette.bar, borderBottomWidth: 1, borderColor: palette.hairline },
  bottomBar: { backgroundColor: palette.bar, borderTopWidth: 1, borderColor: palette.hairline },
  body: { ...READABLE, padding: GUTTER, gap: CARD_GAP },
  toolbar: { ...READABLE, paddingHorizontal: GUTTER, gap: 8 },
  strip: { ...READABLE, paddingTop: 4 },
}));
