import { type ReactElement, type ReactNode, useState } from "react";
import { useCodeRequest } from "@/hooks/account/useCodeRequest";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInForm({ initialEmail, codeHint }: { initialEmail: string; codeHint: ReactNode }): ReactElement {
  const [{ step, email }, setProgress] = useState({ step: "email", email: initialEmail });
  const codeRequest = useCodeRequest();
  const back = (): void => {
    codeRequest.send.reset();
    setProgress({ step: "email", email });
  };
  return step === "code" ? (
    <CodeStep email={email} codeRequest={codeRequest} hint={codeHint} onBack={back} />
  ) : (
    <EmailStep
      initialEmail={email}
      codeRequest={codeRequest}
      onDone={(email) => setProgress({ step: "code", email })}
    />
  );
}
