import type { ReactElement } from "react";

import CloudRain from "lucide-react-native/icons/cloud-rain";

import { Button } from "../common/Button";
import { EmptyNote } from "../common/EmptyNote";
import { Page } from "../common/Page";
import { TitleBar } from "../common/TitleBar";

export function TroubleScreen({
  text,
  onRetry,
}: {
  text: string;
  onRetry(): void;
}): ReactElement {
  return (
    <Page header={<TitleBar title="Something went wrong" />}>
      <EmptyNote icon={CloudRain} text={text}>
        <Button label="Retry" onPress={onRetry} />
      </EmptyNote>
    </Page>
  );
}
