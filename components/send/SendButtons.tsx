import { useState } from "react";

import { useDevices } from "../../contexts/devices";
import { useTexts } from "../../contexts/texts";
import type { Handover, Mail } from "../../device/devices";
import { type Document, type Letter, toLetter } from "../../therapy/documents/document";
import { Button } from "../button";
import { Sheet } from "../dialog";
import { Notice } from "../form";
import { Card, Column, Row } from "../layout";
import { ScrollScreen } from "../screen";
import { Text } from "../text";

const unavailable = (): Handover => "unavailable";

/** Email and Share. With no mail account Email shares, and with no share sheet the text is shown. */
export function SendButtons({ write }: { write: () => Document }) {
  const t = useTexts();
  const { mail } = useDevices();
  const [note, setNote] = useState<"opened" | "cancelled" | "failed">();
  const [unsent, setUnsent] = useState<Letter>();

  async function share(letter: Letter): Promise<void> {
    const result = await mail.share(letter).catch(unavailable);
    const isByHand = result === "unavailable" && mail.byHand;
    setUnsent(isByHand ? letter : undefined);
    setNote(
      isByHand || result === "handedOver" ? undefined : result === "cancelled" ? result : "failed"
    );
  }

  async function email(letter: Letter): Promise<void> {
    const result = await mail.compose(letter).catch(unavailable);
    if (result === "unavailable") {
      return share(letter);
    }
    setNote(result === "handedOver" ? "opened" : result);
  }

  return (
    <Column>
      <Row>
        <Button
          grow={1}
          icon="email"
          label={t("send.email")}
          onTap={() => email(toLetter(write()))}
        />
        <Button
          grow={1}
          icon="share"
          label={t("send.share")}
          onTap={() => share(toLetter(write()))}
        />
      </Row>
      {note && <Notice>{t(`send.${note}`)}</Notice>}
      {unsent && mail.byHand && (
        <ByHand letter={unsent} tools={mail.byHand} onClose={() => setUnsent(undefined)} />
      )}
    </Column>
  );
}

interface ByHandProps {
  letter: Letter;
  tools: NonNullable<Mail["byHand"]>;
  onClose: () => void;
}

function ByHand({ letter, tools, onClose }: ByHandProps) {
  const t = useTexts();
  const [status, setStatus] = useState<string>();
  const copy = () =>
    tools.copy(letter).then(
      () => setStatus(t("send.copied")),
      () => setStatus(t("send.notCopied"))
    );
  return (
    <Sheet title={t("send.share")} onClose={onClose}>
      <ScrollScreen
        title={t("send.share")}
        onBack={onClose}
        status={status}
        action={{ icon: "copy", label: t("send.copy"), onTap: copy }}
      >
        <Button icon="download" label={t("send.download")} onTap={() => tools.download(letter)} />
        <Card>
          <Text selectable testID="report-text">
            {letter.text}
          </Text>
        </Card>
      </ScrollScreen>
    </Sheet>
  );
}
