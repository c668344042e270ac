import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { type Mail, OUTBOX_FOLDER } from "../devices";
import { fileAt, phoneFiles } from "./files";

async function putInOutbox(name: string, contents: string): Promise<string> {
  const path = `${OUTBOX_FOLDER}/${name}`;
  await phoneFiles.removeFolder(OUTBOX_FOLDER);
  await phoneFiles.write(path, contents);
  return fileAt(path).uri;
}

export const phoneMail: Mail = {
  // The composer takes one body, and Android flattens HTML, so the other form goes as a file.
  async compose({ subject, fileName, text, html }) {
    if (!(await isAvailableAsync())) {
      return "unavailable";
    }
    const isHtml = Platform.OS === "ios";
    const attachment = await (isHtml
      ? putInOutbox(`${fileName}.txt`, text)
      : putInOutbox(`${fileName}.html`, html));
    const { status } = await composeAsync({
      subject,
      body: isHtml ? html : text,
      isHtml,
      attachments: [attachment],
    });
    return status === MailComposerStatus.CANCELLED ? "cancelled" : "handedOver";
  },
  async share({ subject, fileName, text }) {
    const file = await putInOutbox(`${fileName}.txt`, text);
    await shareAsync(file, {
      dialogTitle: subject,
      mimeType: "text/plain",
      UTI: "public.plain-text",
    });
    return "handedOver";
  },
};
