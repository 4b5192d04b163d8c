import { Children, type ReactElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Divider, TouchableRipple } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useTapGuard } from "./tap-guard";

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** For screen readers, where the content would read badly. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The app's card. */
export function Card({ children, onPress, label, style, testID }: Props): ReactElement {
  const frame = [styles.frame, { backgroundColor: useTrailTheme().colors.surface }];
  const guarded = useTapGuard();
  if (!onPress) {
    return (
      <View style={[frame, styles.content, style]} testID={testID}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={guarded(onPress)}
      style={frame}
      testID={testID}
    >
      <View style={[styles.content, style]}>{children}</View>
    </TouchableRipple>
  );
}

/** Cards joined into one, with a rule between them. Each stays a button of its own. */
export function JoinedCards({ children }: { children: ReactNode }): ReactElement {
  const [first, ...others] = Children.toArray(children);
  return (
    <Card style={styles.joined}>
      {first}
      {Children.map(others, (card) => (
        <>
          <Divider />
          {card}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER, overflow: "hidden" },
  joined: { padding: 0, gap: 0 },
  content: { padding: SPACE.lg, gap: SPACE.sm },
});
