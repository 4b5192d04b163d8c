import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

/** The longest that the two taps of a double tap lie apart. */
const DOUBLE_TAP_MS = 500;

interface Props {
  /** Names what the buttons do now. A change starts the wait again. */
  phase?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lets the second tap of a double tap miss the buttons that the first one put under the finger. */
export function TapGuard({ phase = "shown", children, style }: Props): ReactElement {
  const [readyPhase, setReadyPhase] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyPhase(phase), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return <View style={[style, readyPhase !== phase && styles.untouchable]}>{children}</View>;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
});
