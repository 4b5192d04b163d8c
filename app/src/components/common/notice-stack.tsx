import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { ActionButton } from "./action-button";

const URGENCIES = ["info", "award", "warning", "error"] as const;
type Urgency = (typeof URGENCIES)[number];

interface Stack {
  /** Returns the way to leave again. */
  join(id: string, urgency: Urgency): () => void;
  /** The one notice to show. Null when unfolded. */
  onlyId: string | null;
}

const StackContext = createContext<Stack | null>(null);

export const useIsInStack = (): boolean => useContext(StackContext) !== null;

/** Shows the most urgent of the notices within it, the newest among equals, and folds the rest behind a button. */
export function NoticeStack({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const [members, setMembers] = useState<{ id: string; rank: number }[]>([]);
  const [unfolded, setUnfolded] = useState(false);
  const foldable = members.length > 1;
  if (unfolded && !foldable) setUnfolded(false);

  const join = useCallback<Stack["join"]>((id, urgency) => {
    setMembers((others) => [{ id, rank: URGENCIES.indexOf(urgency) }, ...others].sort((a, b) => b.rank - a.rank));
    return () => setMembers((all) => all.filter((member) => member.id !== id));
  }, []);
  const onlyId = foldable && !unfolded ? members[0].id : null;
  const stack = useMemo(() => ({ join, onlyId }), [join, onlyId]);

  return (
    <ScrollView style={[styles.scroller, style]} contentContainerStyle={members.length > 0 && styles.list} tabIndex={0}>
      <StackContext value={stack}>{children}</StackContext>
      {foldable && (
        <ActionButton
          kind="text"
          icon={unfolded ? "chevron-up" : "chevron-down"}
          label={unfolded ? t("recording.fewerNotices") : t("recording.moreNotices", { count: members.length - 1 })}
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </ScrollView>
  );
}

/** One notice of a `NoticeStack`. It stays mounted while folded, and so keeps its state. Elsewhere it changes nothing. */
export function Foldable({ urgency, children }: { urgency: Urgency; children: ReactNode }): ReactNode {
  const id = useId();
  const { join, onlyId } = useContext(StackContext) ?? {};
  useLayoutEffect(() => join?.(id, urgency), [join, id, urgency]);
  if (!join) return children;
  return (
    <View style={onlyId !== null && onlyId !== id && styles.folded}>
      <StackContext value={null}>{children}</StackContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  list: { gap: SPACE.xs, padding: SPACE.xs },
  folded: { display: "none" },
});
