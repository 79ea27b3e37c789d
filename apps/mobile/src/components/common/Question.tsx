import type { ReactElement, ReactNode } from "react";

import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";

import { Button } from "./Button";
import { CARD } from "./Panel";
import { Txt } from "./Txt";

type Props = {
  title: string;
  text: string;
  confirm: string;
  canConfirm?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
};

/** The dialog that asks before something is lost. */
export function Question({
  title,
  text,
  confirm,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-4 py-14"
        >
          <View className={`${CARD} w-full max-w-dialog gap-3 p-5`}>
            <Txt role="heading" aria-level={2} variant="heading">
              {title}
            </Txt>
            <Txt variant="small" tone="muted">
              {text}
            </Txt>
            {children}
            <View className="mt-2 flex-row flex-wrap gap-2">
              <Button
                kind="secondary"
                label="Cancel"
                className="grow basis-[6rem]"
                onPress={onCancel}
              />
              <Button
                kind="danger"
                label={confirm}
                disabled={!canConfirm}
                className="grow basis-[6rem]"
                onPress={onConfirm}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
