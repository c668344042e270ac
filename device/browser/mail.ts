import type { Mail } from "../devices";

function follow(link: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement("a"), link).click();
}

export const browserMail: Mail = {
  async compose({ subject, text }) {
    const body = encodeURIComponent(text.replaceAll("\n", "\r\n"));
    follow({ href: `mailto:?subject=${encodeURIComponent(subject)}&body=${body}` });
    return "handedOver";
  },
  async share({ subject, text }) {
    try {
      await navigator.share({ title: subject, text });
      return "handedOver";
    } catch (error) {
      return error instanceof DOMException && error.name === "AbortError"
        ? "cancelled"
        : "unavailable";
    }
  },
  byHand: {
    copy: async ({ text }) => navigator.clipboard.writeText(text),
    download({ fileName, text }) {
      follow({
        href: `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
        download: `${fileName}.txt`,
      });
    },
  },
};
