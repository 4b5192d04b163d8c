import { useTranslation } from "react-i18next";
import type { Language } from "@/i18n";
import { type Formats, formatsFor } from "@/i18n/formats";

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}
