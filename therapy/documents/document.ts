import { lightFormat } from "date-fns/lightFormat";
import { deburr } from "es-toolkit/string/deburr";
import { escape } from "es-toolkit/string/escape";
import { kebabCase } from "es-toolkit/string/kebabCase";

/** A report as it is sent, before it is set as plain text or as HTML. */
export interface Document {
  title: string;
  /** The subject and the file name travel outside the body, so neither holds a client's name. */
  subject: string;
  fileName: string;
  facts: string[];
  sections: { heading: string; lines: string[] }[];
  footnote: string;
}

export interface Letter extends Pick<Document, "subject" | "fileName"> {
  text: string;
  html: string;
}

export const fileNameFor = (title: string, time: string | Date): string =>
  `sayable-${kebabCase(deburr(title))}-${lightFormat(time, "yyyy-MM-dd-HHmm")}`;

export function toLetter({
  title,
  subject,
  fileName,
  facts,
  footnote,
  ...document
}: Document): Letter {
  const sections = document.sections.filter(({ lines }) => lines.length > 0);
  const blocks = [
    [title, ...facts],
    ...sections.map(({ heading, lines }) => [heading, ...lines]),
    [footnote],
  ];
  const paragraph = (lines: string[]): string => `<p>${lines.map(escape).join("<br>")}</p>`;
  const html = [
    `<!doctype html><html><head><meta charset="utf-8"><title>${escape(subject)}</title></head>`,
    `<body style="font-family:sans-serif;line-height:1.5"><h2>${escape(title)}</h2>`,
    paragraph(facts),
    ...sections.map(({ heading, lines }) => `<h3>${escape(heading)}</h3>${paragraph(lines)}`),
    `<p><small>${escape(footnote)}</small></p></body></html>`,
  ];
  return {
    subject,
    fileName,
    text: blocks.map((lines) => lines.join("\n")).join("\n\n"),
    html: html.join("\n"),
  };
}
