import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  Animated,
  Easing,
  Platform,
  ScrollView,
  View,
  type GestureResponderEvent,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, GUTTER, RADIUS, READABLE } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Heading } from "./heading";
import { Row } from "./layout";
import { Overlay } from "./overlay";

const RISE = 40;
const SWIPE_TO_CLOSE = 72;

interface Props {
  title: string;
  subtitle?: string;
  /** A button beside the title. */
  action?: ReactNode;
  /** Stays above the part that scrolls. */
  pinned?: ReactNode;
  /** Stays just above the buttons, for what the user must see before pressing them. */
  notice?: ReactNode;
  /** Keeps one height whatever it holds, so that no control moves under a finger. */
  tall?: boolean;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Mount it to open it. The scrim, Android's back button and a swipe down on its head close it. */
export function Sheet(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onClose={props.onClose} maxWidth={READABLE.maxWidth} style={styles.window}>
      <SheetBody {...props} />
    </Overlay>
  );
}

function settle(drop: Animated.Value): void {
  const useNativeDriver = Platform.OS !== "web";
  Animated.timing(drop, {
    toValue: 0,
    duration: 160,
    easing: Easing.out(Easing.cubic),
    useNativeDriver,
  }).start();
}

function SheetBody({
  title,
  subtitle,
  action,
  pinned,
  notice,
  tall,
  footer,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const [drop] = useState(() => new Animated.Value(RISE));
  useEffect(() => settle(drop), [drop]);
  const grabbedAt = useRef(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - grabbedAt.current);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.sheet,
        tall && styles.tall,
        { paddingBottom, transform: [{ translateY: drop }] },
      ]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (grabbedAt.current = nativeEvent.pageY)}
        onResponderMove={(event) => drop.setValue(pulled(event))}
        onResponderRelease={(event) => (pulled(event) > SWIPE_TO_CLOSE ? onClose() : settle(drop))}
        onResponderTerminate={() => settle(drop)}
      >
        <View style={styles.handle} />
        <Row>
          <Heading kind="section" title={title} subtitle={subtitle} />
          {action}
        </Row>
      </View>
      {pinned}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {notice}
      <Row>{footer}</Row>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { justifyContent: "flex-end", marginBottom: 0, paddingTop: 40 },
  sheet: {
    flexShrink: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.bar,
  },
  tall: { height: 600 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 12,
    borderRadius: 2,
    backgroundColor: palette.line,
  },
  content: { gap: CARD_GAP },
}));
