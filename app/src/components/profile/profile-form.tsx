import { zodResolver } from "@hookform/resolvers/zod";
import { NAME_FIELDS, type Profile, type ProfileInput, profileSchema } from "@lake-trail/core/contracts";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { StoredProfile } from "@/data/schema";
import { saveProfile } from "@/services/profile";
import { ActionButton } from "../common/action-button";
import { LabelledInput } from "../common/labelled-input";
import { Notice } from "../common/notice";
import { UnsavedGuard } from "../common/unsaved-guard";

interface Props {
  profile: StoredProfile | null;
  onSaved?: () => void;
}

export function ProfileForm({ profile, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, formState } = useForm<ProfileInput, unknown, Profile>({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: profile?.displayName ?? "", certificateName: profile?.certificateName ?? "" },
  });
  const save = useMutation({ mutationFn: (names: Partial<Profile>) => saveProfile(names) });
  // Only what was typed: another phone's edit of the other name may have arrived since the form opened.
  const edited = NAME_FIELDS.filter((field) => formState.dirtyFields[field]);
  const submit = handleSubmit((names) => save.mutate(Object.fromEntries(edited.map((field) => [field, names[field]]))));

  // After the render that lifts the guard, which would otherwise ask about leaving.
  const reportSaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (save.isSuccess) reportSaved();
  }, [save.isSuccess]);

  const nameField = { control, autoCapitalize: "words", autoCorrect: false } as const;
  return (
    <>
      <LabelledInput
        {...nameField}
        name="displayName"
        label={t("profile.displayName")}
        hint={t("profile.displayNameHint")}
        autoComplete="nickname"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("certificateName")}
      />
      <LabelledInput
        {...nameField}
        name="certificateName"
        label={t("profile.certificateName")}
        hint={t(profile?.displayName ? "profile.certificateNameKept" : "profile.certificateNameHint")}
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {save.isError && <Notice tone="error" message={t("profile.saveFailed")} />}
      <ActionButton label={t("common.save")} busy={save.isPending} onPress={() => submit()} />
      <UnsavedGuard unsaved={formState.isDirty && !save.isSuccess} saving={save.isPending} />
    </>
  );
}
