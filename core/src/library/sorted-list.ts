/** An array kept in order by binary search. `compareItems` must be a total order. */
export class SortedList<Item> {
  private readonly items: Item[]
  private snapshot: readonly Item[] | null = null

  constructor(
    items: Iterable<Item>,
    private readonly compareItems: (first: Item, second: Item) => number
  ) {
    this.items = Array.from(items).sort(compareItems)
  }

  insertItem(item: Item): void {
    this.items.splice(this.findIndex(item), 0, item)
    this.snapshot = null
  }

  /** `item` must be in the list. */
  removeItem(item: Item): void {
    this.items.splice(this.findIndex(item), 1)
    this.snapshot = null
  }

  /** Returns the same array until the list changes. */
  getSnapshot(): readonly Item[] {
    this.snapshot ??= this.items.slice()
    return this.snapshot
  }

  private findIndex(item: Item): number {
    let startIndex = 0
    let endIndex = this.items.length
    while (startIndex < endIndex) {
      const middleIndex = Math.floor((startIndex + endIndex) / 2)
      if (this.compareItems(this.items[middleIndex]!, item) < 0) startIndex = middleIndex + 1
      else endIndex = middleIndex
    }
    return startIndex
  }
}
