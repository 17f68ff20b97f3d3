import { FIRST_SLOT, layoutOf, SLOT, type SlotValue } from './elementLayout';
import type { XmlNode } from './xmlTree';

/** Past this many pieces, an element's further children are parsed one by one. */
const MAX_PIECES = 300;
const BLANK = /^[ \t\r\n]{0,200}$/;

interface OpenElement {
  firstPiece: number;
  firstValue: number;
  overflow: XmlNode[] | null;
}

/** Parts one element, as it is scanned, into its skeleton and its values. */
export class SkeletonWriter {
  source = '';
  readonly values: SlotValue[] = new Array<SlotValue>(FIRST_SLOT).fill('');
  /** Whether the skeleton is the whole element's, and so can match others. */
  isWhole = true;
  private readonly pieces: string[] = [];
  private readonly open: OpenElement[] = [];

  get isDone(): boolean {
    return this.open.length === 0;
  }

  get skeleton(): string {
    return this.pieces.join('');
  }

  addText(text: string): void {
    this.source += text;
    const { overflow } = this.open[this.open.length - 1]!;
    if (overflow) overflow.push(text);
    else if (BLANK.test(text)) this.pieces.push(text);
    else {
      this.pieces.push(SLOT);
      this.values.push(text);
    }
  }

  /** `piece` is the tag with a slot for each of `values`. */
  addStartTag(tag: string, piece: string, values: readonly string[]): void {
    this.source += tag;
    this.open.push({
      firstPiece: this.pieces.length,
      firstValue: this.values.length,
      overflow: null,
    });
    this.pieces.push(piece);
    for (let i = 0; i < values.length; i++) this.values.push(values[i]!);
  }

  addEndTag(tag: string): void {
    this.source += tag;
    this.pieces.push(tag);
    const closed = this.open.pop()!;
    const parent = this.open[this.open.length - 1];
    if (!parent) return;
    if (parent.overflow) {
      const { layout } = layoutOf(this.pieces.splice(closed.firstPiece).join(''));
      const values = this.values.slice(closed.firstValue - FIRST_SLOT);
      this.values.length = closed.firstValue;
      parent.overflow.push(layout.build(values));
    } else if (this.pieces.length - parent.firstPiece > MAX_PIECES) {
      parent.overflow = [];
      this.pieces.push(SLOT);
      this.values.push(parent.overflow);
      this.isWhole = false;
    }
  }
}
