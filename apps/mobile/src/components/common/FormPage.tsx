import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "./Button";
import { Page } from "./Page";
import { Question } from "./Question";
import { TitleBar } from "./TitleBar";
import type { FormExit } from "./useFormExit";

type Props = {
  title: string;
  exit: FormExit;
  canSave: boolean;
  onSave(): void;
  deletion?: { title: string; text: string; onConfirm(): void };
  children: ReactNode;
};

/** An editor's frame: Save and Delete in view, and a question before anything is lost. */
export function FormPage({
  title,
  exit,
  canSave,
  onSave,
  deletion,
  children,
}: Props): ReactElement {
  const [isDeleting, setDeleting] = useState(false);
  const footer = (
    <>
      {deletion && (
        <Button
          kind="warning"
          label="Delete"
          onPress={() => setDeleting(true)}
        />
      )}
      <Button
        label="Save"
        disabled={!canSave}
        className="grow"
        onPress={onSave}
      />
    </>
  );
  return (
    <>
      <Page
        header={<TitleBar title={title} onBack={exit.back} />}
        footer={footer}
      >
        {children}
      </Page>
      {deletion && isDeleting && (
        <Question
          {...deletion}
          confirm="Delete"
          onCancel={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            deletion.onConfirm();
          }}
        />
      )}
      {exit.isAsking && (
        <Question
          title="Discard your changes?"
          text="They have not been saved."
          confirm="Discard"
          onCancel={exit.stay}
          onConfirm={exit.discard}
        />
      )}
    </>
  );
}
