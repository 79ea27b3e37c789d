import type { ContentItem } from "./contentItem";

export function withAuthor({ text, author }: ContentItem): string {
  return author ? `“${text}” — ${author}` : text;
}
