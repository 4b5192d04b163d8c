import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { FACES } from "@/constants/certificate";
import type { Phrase, WidthOf } from "../layout/model";

/** Large, since a browser reports whole pixels. */
const MEASURING_SIZE = 50;
/** Holds 80 of Unicode's widest characters on one line. */
const RULER_WIDTH = 1000 * MEASURING_SIZE;

const keyOf = ({ face, text }: Phrase): string => `${face} ${text}`;

interface Props {
  phrases: Phrase[];
  /** Shown until every phrase is measured. */
  fallback: ReactNode;
  children: (widthOf: WidthOf) => ReactNode;
}

/** Has the device set each phrase out of sight, so that widths hold for whatever font it finds for a script. */
export function Measured({ phrases, fallback, children }: Props): ReactNode {
  const [widths, setWidths] = useState<ReadonlyMap<string, number>>(new Map());
  const widthOf = useMemo(() => (phrase: Phrase) => widths.get(keyOf(phrase))! / MEASURING_SIZE, [widths]);
  const unmeasured = new Map(
    phrases.map((phrase) => [keyOf(phrase), phrase] as const).filter(([key]) => !widths.has(key)),
  );
  if (unmeasured.size === 0) return children(widthOf);

  // Stored all at once: a render for each of a hundred phrases would be felt.
  const found = new Map<string, number>();
  const note = (key: string, width: number): void => {
    if (found.set(key, width).size === unmeasured.size) setWidths(new Map([...widths, ...found]));
  };
  return (
    <>
      {fallback}
      <View aria-hidden style={styles.hidden}>
        <View style={styles.ruler}>
          {[...unmeasured].map(([key, { text, face }]) => (
            <Text
              key={key}
              allowFontScaling={false}
              onLayout={({ nativeEvent }) => note(key, nativeEvent.layout.width)}
              style={{ fontFamily: FACES[face], fontSize: MEASURING_SIZE }}
            >
              {text}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, overflow: "hidden" },
  ruler: { position: "absolute", width: RULER_WIDTH, alignItems: "flex-start" },
});
