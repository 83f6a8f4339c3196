/** What is needed of a Map that may hold every id of a site, so that a browser can have its own. */
export interface IdMap<Value> {
  readonly size: number;
  get(id: string): Value | undefined;
  has(id: string): boolean;
  set(id: string, value: Value): this;
  delete(id: string): unknown;
  values(): Iterable<Value>;
}
