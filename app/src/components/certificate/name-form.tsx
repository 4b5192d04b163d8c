import { zodResolver } from "@hookform/resolvers/zod";
import { printedNameSchema } from "@lake-trail/core/contracts";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../common/action-button";
import { LabelledInput } from "../common/labelled-input";
import { Notice } from "../common/notice";
import { UnsavedGuard } from "../common/unsaved-guard";

interface Props {
  initialName?: string;
  label: string;
  hint: string;
  submitLabel: string;
  save: (name: string) => Promise<void>;
  onSaved: (name: string) => void;
}

/** Asks for one name to print on a certificate. */
export function NameForm({ initialName = "", label, hint, submitLabel, save, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(printedNameSchema),
    defaultValues: { name: initialName },
  });
  const saving = useMutation({ mutationFn: save });
  const submit = handleSubmit(({ name }) => saving.mutate(name));

  // After the render that lifts the guard, which would otherwise ask about leaving.
  const savedName = saving.isSuccess ? saving.variables : null;
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedName) reportSaved(savedName);
  }, [savedName]);

  return (
    <>
      <LabelledInput
        {...{ control, label, hint }}
        name="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {saving.isError && <Notice tone="error" message={t("certificate.name.saveFailed")} />}
      <ActionButton label={submitLabel} busy={saving.isPending || saving.isSuccess} onPress={() => submit()} />
      <UnsavedGuard unsaved={formState.isDirty && !saving.isSuccess} saving={saving.isPending} />
    </>
  );
}
