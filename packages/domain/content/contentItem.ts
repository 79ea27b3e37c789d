export type ContentItem = {
  id: string;
  kind: "quote" | "tip";
  text: string;
  author: string | null;
  topic: string;
};

export type Catalogue = {
  quotes: readonly ContentItem[];
  tips: readonly ContentItem[];
  byId: ReadonlyMap<string, ContentItem>;
};
