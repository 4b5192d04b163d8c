import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { COMPACT_TEXT_SCALE, CORNER, MAX_CONTENT_WIDTH, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { Icon } from "./icon";
import { useTapGuard } from "./tap-guard";

const URGENCIES = ["error", "warning", "award", "info"] as const;
/** What the notices leave of the view below them, unless the user unfolds them. */
const KEPT_HEIGHT = 140;
const ROW_HEIGHT = TOUCH_TARGET + SPACE.xs;

/** A notice as one row. */
interface Summary {
  title: string;
  icon?: IconName;
  fill: string;
  color: string;
}

interface Member extends Summary {
  id: string;
  urgency: (typeof URGENCIES)[number];
}

interface Stack {
  setMembers: Dispatch<SetStateAction<Member[]>>;
  isOpen(id: string): boolean;
  onHeight(id: string, height: number): void;
}

const StackContext = createContext<Stack | null>(null);

export const useIsInStack = (): boolean => useContext(StackContext) !== null;

/**
 * Notices above a view that they must not squeeze away. The most urgent, the newest among equals, is shown whole if there
 * is room. The others fold into one row, which unfolds them all.
 */
export function NoticeStack({ above, children }: { above: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const { width, fontScale } = useWindowDimensions();
  const [members, setMembers] = useState<Member[]>([]);
  const [unfolded, setUnfolded] = useState(false);
  const [room, setRoom] = useState(Infinity);
  const [measured, setMeasured] = useState({ key: "", height: 0 });

  const ranked = [...members].sort((a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency));
  const firstId = ranked.at(0)?.id;
  // A folded notice has no height, so its last one stands until its words would wrap in another way.
  const key = `${firstId} ${width} ${fontScale}`;
  const needed = measured.height + 2 * SPACE.xs + (members.length > 1 ? ROW_HEIGHT : 0);
  const fits = measured.key !== key || needed <= room - KEPT_HEIGHT;
  const [next, ...rest] = fits ? ranked.slice(1) : ranked;
  if (unfolded && !next) setUnfolded(false);

  const stack = useMemo<Stack>(
    () => ({
      setMembers,
      isOpen: (id) => unfolded || (fits && id === firstId),
      onHeight(id, height) {
        if (id === firstId && height > 0) setMeasured({ key, height });
      },
    }),
    [unfolded, fits, firstId, key],
  );
  const plain = { title: t("recording.fewerNotices"), fill: colors.surface, color: colors.primary };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => setRoom((old) => layout.height || old)}>
      <View
        style={[
          styles.notices,
          members.length > 0 && styles.spaced,
          unfolded && [styles.over, { backgroundColor: colors.surface }],
        ]}
      >
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          style={[styles.scroller, !unfolded && !fits && styles.folded]}
          contentContainerStyle={styles.list}
        >
          <StackContext value={stack}>{children}</StackContext>
        </ScrollView>
        {next && (
          <FoldRow
            {...(unfolded ? plain : next)}
            others={unfolded ? 0 : rest.length}
            unfolded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </View>
      <View style={styles.frame}>{above}</View>
    </View>
  );
}

interface RowProps extends Summary {
  /** How many more lie behind this row. */
  others: number;
  unfolded: boolean;
  onPress: () => void;
}

function FoldRow({ title, icon, fill, color, others, unfolded, onPress }: RowProps): ReactElement {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const guarded = useTapGuard();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-expanded={unfolded}
      onPress={guarded(onPress)}
      style={{ backgroundColor: fill, borderRadius: CORNER }}
    >
      <View aria-live="polite" style={styles.row}>
        {icon && !largeText && <Icon name={icon} size={20} color={color} />}
        <Text variant="titleSmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.title, { color }]}>
          {title}
        </Text>
        {others > 0 && (
          <Text variant="bodySmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={{ color }}>
            {t("recording.moreNotices", { count: others })}
          </Text>
        )}
        <Icon name={unfolded ? "chevron-up" : "chevron-down"} color={color} />
      </View>
    </TouchableRipple>
  );
}

/** One notice of a `NoticeStack`. It stays mounted while folded, and so keeps its state. Elsewhere it changes nothing. */
export function Foldable(props: Omit<Member, "id"> & { children: ReactNode }): ReactNode {
  const { urgency, title, icon, fill, color, children } = props;
  const id = useId();
  const stack = useContext(StackContext);
  const setMembers = stack?.setMembers;
  useLayoutEffect(() => {
    const own = { id, urgency, title, icon, fill, color };
    // New words, as of a countdown, do not make it the newest.
    setMembers?.((all) =>
      all.some((each) => each.id === id) ? all.map((each) => (each.id === id ? own : each)) : [own, ...all],
    );
  }, [setMembers, id, urgency, title, icon, fill, color]);
  useLayoutEffect(() => () => setMembers?.((all) => all.filter((each) => each.id !== id)), [setMembers, id]);
  if (!stack) return children;
  return (
    <View
      style={!stack.isOpen(id) && styles.folded}
      onLayout={({ nativeEvent }) => stack.onHeight(id, nativeEvent.layout.height)}
    >
      <StackContext value={null}>{children}</StackContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notices: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexShrink: 1 },
  over: { position: "absolute", maxHeight: "100%", zIndex: 1 },
  spaced: { gap: SPACE.xs, padding: SPACE.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  list: { gap: SPACE.xs },
  folded: { display: "none" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1 },
});
