import type { ReactElement, ReactNode } from "react";

import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";

import { Button } from "./Button";
import { Cell } from "./Cell";
import { CARD } from "./Panel";
import { Txt } from "./Txt";

const SCRIM = { flex: 1, backgroundColor: "#00000099" };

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
      <KeyboardAvoidingView behavior="padding" style={SCRIM}>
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
              <Cell least={96}>
                <Button kind="secondary" label="Cancel" onPress={onCancel} />
              </Cell>
              <Cell least={96}>
                <Button
                  kind="danger"
                  label={confirm}
                  disabled={!canConfirm}
                  onPress={onConfirm}
                />
              </Cell>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
