export type TextMarks = {
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  script?: 'sub' | 'sup';
  linkUrl?: string;
};

export type TextNode = { type: 'text'; text: string; marks: TextMarks };
export type FormulaNode = { type: 'formula'; tex: string; isBlock: boolean };
export type ImageNode = { type: 'image'; imageId: string; altText: string };
export type BlankNode = { type: 'blank'; blankNumber: number; source: string };

export type InlineNode = TextNode | FormulaNode | BlankNode;

export type ListNode = { type: 'list'; firstNumber: number | null; items: BlockNode[][] };

/** The first row is the header. */
export type TableNode = { type: 'table'; rows: BlockNode[][][] };

export type BlockNode =
  | { type: 'paragraph' | 'heading' | 'code'; inlines: InlineNode[] }
  | { type: 'quote'; blocks: BlockNode[] }
  | { type: 'rule' }
  | ListNode
  | TableNode
  | FormulaNode
  | ImageNode;
