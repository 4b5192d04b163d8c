import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { atom } from "jotai";

/** The newest version of each lake that this phone holds. */
export const lakesAtom = atom(BUNDLED_LAKES);
